import { screen } from '@testing-library/react-native';

import { fill, launchApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

async function requestCode(email) {
  await fill('E-mail', email);
  await press('Send me a code');
}

async function openCodeStep({ typeEmail = (email) => email } = {}) {
  const user = await server.office.createUser();
  const app = await launchApp(server);
  await requestCode(typeEmail(user.email));
  await screen.findByText('Enter your code');
  return { app, code: server.readSignInCode(user.email), user };
}

async function enterWrongCode(correctCode) {
  await fill('6-digit code', correctCode === '000000' ? '000001' : '000000');
  await screen.findByDisplayValue('');
  await screen.findByRole('button', { name: 'Sign in', busy: false });
}

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });

test('acceptance check 1: unauthorised sign-in', async () => {
  await launchApp(server);

  await requestCode('stranger@example.com');

  expect(await screen.findByText('Account not authorised – contact your crewing office')).toBeOnTheScreen();
  expect(server.readMails('stranger@example.com')).toEqual([]);
});

test('an address typed with spaces and capitals signs in', async () => {
  const { code } = await openCodeStep({ typeEmail: (email) => ` ${email.toUpperCase()} ` });

  await fill('6-digit code', code);

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('a code pasted with a space signs in', async () => {
  const { code } = await openCodeStep();

  await fill('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('the token is stored in the secure store only', async () => {
  const { app, code } = await openCodeStep();

  await fill('6-digit code', code);
  await findHomeTab();

  const { token } = JSON.parse(app.device.disk.secrets.get('credential')).value;
  expect([...app.device.disk.values.values()].join()).not.toContain(token);
});

test('an incomplete address is marked without a request', async () => {
  const app = await launchApp(server);

  await requestCode('rizky');

  expect(await screen.findByText('Enter a whole e-mail address, with @')).toBeOnTheScreen();
  expect(app.link.requests).toEqual([]);
});

test('the fifth wrong code starts the lockout countdown', async () => {
  const { code } = await openCodeStep();

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterWrongCode(code);
  }

  expect(await screen.findByText(/^Try again in 1[45]:\d\d$/)).toBeOnTheScreen();
});

test('a new code can be requested after a minute', async () => {
  const { user } = await openCodeStep();
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);

  await press('Send a new code');
  await screen.findByText(/^Send again in/);
  nowSpy.mockRestore();

  expect(server.readMails(user.email)).toHaveLength(2);
});

test('a code whose request lost its reply can still be entered', async () => {
  const { email } = await server.office.createUser();
  const app = await launchApp(server);
  app.link.setFault(({ path }) => (path === '/auth/code' ? 'dropReply' : null));
  await requestCode(email);

  await press('I already have a code');
  await fill('6-digit code', server.readSignInCode(email));

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('a mail server that is down is reported, not shown as a sent code', async () => {
  const app = await launchApp(server);
  app.link.setFault(() => ({
    status: 503,
    headers: { 'Seabag-Api': '1', 'Content-Type': 'application/json' },
    body: JSON.stringify({ code: 'mail_unavailable' }),
  }));

  await requestCode('rizky@example.com');

  expect(await screen.findByText(/^We cannot send e-mail right now/)).toBeOnTheScreen();
});
