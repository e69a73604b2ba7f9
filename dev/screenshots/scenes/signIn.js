async function requestCode({ fill, press }, email) {
  await fill('signIn.email', email);
  await press('signIn.sendCode');
}

async function enterWrongCode({ page, fill }) {
  await Promise.all([page.waitForResponse(/auth\/verify/), fill('signIn.code', '000000')]);
  await page.waitForFunction(() => document.querySelector('input').value === '');
}

const scenes = [
  { name: 'email' },
  {
    name: 'refused',
    async run(tools) {
      await requestCode(tools, 'someone@example.com');
      await tools.waitForText('errors.account_not_authorised');
    },
  },
  {
    name: 'mail-failure',
    async run(tools) {
      await tools.failRoute('/auth/code', 503, 'mail_unavailable');
      await requestCode(tools, 'rizky@example.com');
      await tools.waitForText('errors.mail_unavailable');
    },
  },
  {
    name: 'offline',
    async run(tools) {
      await tools.goOffline();
      await requestCode(tools, 'muhammad.abdurrahman.wiranatakusumah.prawiranegara@example.com');
      await tools.waitForText('signIn.haveCode');
    },
  },
  {
    name: 'signed-out',
    email: 'maria@example.com',
    async run({ failRoute, refresh, waitForText }) {
      await failRoute('/me', 401, 'session_expired');
      await refresh();
      await waitForText('signIn.endReasons.session_expired');
    },
  },
  {
    name: 'start-failure',
    run: ({ page }) => page.evaluate(() => window.seabag.context.session.store.setState({ status: 'failed' })),
  },
  {
    name: 'code',
    async run(tools) {
      await requestCode(tools, 'rizky@example.com');
      await tools.fill('signIn.code', '4817');
    },
  },
  {
    name: 'locked-out',
    async run(tools) {
      await requestCode(tools, 'budi@example.com');
      for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
        await enterWrongCode(tools);
      }
    },
  },
];

module.exports = { scenes };
