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
