import { screen, waitFor } from '@testing-library/react-native';

import { chooseDate, fill, getDateFromToday, launchSignedInApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const ACCEPTED_PHONE = '+62 811 0000 0001';

const fetchProfile = (app) => app.getScope().api.get('/profile');

/** A contract is [signOn offset, signOff offset or null] in days from today. */
async function openProfile({ contracts = [], ...userFields } = {}) {
  const user = await server.office.createUser({ phone: ACCEPTED_PHONE, address: 'Semarang', ...userFields });
  for (const [signOnOffset, signOffOffset] of contracts) {
    await server.office.putRecord('sea-service', {
      userExternalId: user.externalId,
      vesselName: 'MV Teluk Bayur',
      vesselType: 'Bulk carrier',
      rank: 'Second Officer',
      signOn: getDateFromToday(signOnOffset),
      signOff: signOffOffset && getDateFromToday(signOffOffset),
    });
  }
  const app = await launchSignedInApp(server, user);
  await app.openScreen('Profile');
  return { app, user };
}

async function sendEdit(label, text) {
  await press('Edit details');
  await fill(label, text);
  await press('Send for review');
}

async function decideChange(app, decision, body) {
  await screen.findByText('Pending review');
  const { pendingChangeId } = await fetchProfile(app);
  await server.office.sendRequest('POST', `/profile-changes/${pendingChangeId}/${decision}`, body);
  await app.synchronize();
}

test('an edit is pending beside the current value until staff accept it', async () => {
  const { app } = await openProfile();

  await sendEdit('Phone', '0812-3456-7890');
  expect(await screen.findByText('Pending review · 0812-3456-7890')).toBeOnTheScreen();
  expect(screen.getByText(ACCEPTED_PHONE)).toBeOnTheScreen();
  await decideChange(app, 'accept', {});

  expect(await screen.findByText('0812-3456-7890')).toBeOnTheScreen();
  expect(screen.queryByText(/Pending review/)).toBeNull();
});

test('a rejection shows its reason, and reopens the form with the rejected value', async () => {
  const { app } = await openProfile();
  await sendEdit('Their phone', '(+63) 917 123 4567');

  await decideChange(app, 'reject', { reason: 'Give the name too.' });

  expect(await screen.findByText('Give the name too.')).toBeOnTheScreen();
  await press('Correct and send again');
  expect(await screen.findByLabelText('Their phone')).toHaveDisplayValue('(+63) 917 123 4567');
});

test('an offline edit shows as waiting, and reaches the office after reconnecting', async () => {
  const { app } = await openProfile();
  app.goOffline();
  await sendEdit('Phone', '+62 812 3456 7890');
  await screen.findByText('Waiting to send · +62 812 3456 7890');

  app.goOnline();

  await screen.findByText('Pending review');
  expect((await fetchProfile(app)).pendingChanges).toEqual({ phone: '+62 812 3456 7890' });
});

test('a field that the office changes while the form is open is not sent back', async () => {
  const { app, user } = await openProfile();
  await press('Edit details');
  await fill('Note to the office', 'My birth date is wrong.');
  await server.office.createUser({ ...user, address: 'Surabaya' });
  await app.synchronize();

  await press('Send for review');

  await screen.findByText('Pending review');
  expect((await fetchProfile(app)).pendingChanges).toEqual({ correctionNote: 'My birth date is wrong.' });
});

test('an invalid phone number is explained beside its field and not sent', async () => {
  const { app } = await openProfile();

  await sendEdit('Phone', '0812');

  expect(await screen.findByText(/5 to 18 digits/)).toBeOnTheScreen();
  expect(app.link.requests.filter(({ method }) => method === 'PATCH')).toEqual([]);
});

test('typing is kept as a draft across a restart, until it is sent', async () => {
  const { app } = await openProfile();
  await press('Edit details');
  await fill('Home address', 'Jl. Melati 4');

  const restartedApp = await app.restart();
  await restartedApp.openScreen('Profile');
  await press(/changes that are not sent/);
  await press('Send for review');

  expect(await screen.findByText('Pending review · Jl. Melati 4')).toBeOnTheScreen();
  await waitFor(() => expect(restartedApp.getScope().drafts.store.getState().values).toEqual({}));
});

test('a refused edit is kept for correction, with the error beside its field', async () => {
  const { app } = await openProfile();
  await app.getScope().outbox.enqueue('editProfile', { edits: { nextOfKinPhone: '12', nextOfKinName: 'Dewi' } });

  await press('Correct and send again');
  await screen.findByText(/5 to 18 digits/);
  await fill('Their phone', '0812-3456-7890');
  await press('Send for review');

  expect(await screen.findByText('Pending review · Dewi · 0812-3456-7890')).toBeOnTheScreen();
  expect(screen.queryByText('Not accepted')).toBeNull();
});

test('a user on leave tells the office their date of availability', async () => {
  const { app } = await openProfile({ contracts: [[-200, -20]] });

  await chooseDate('Available to join from', getDateFromToday(30));

  await screen.findByText('The office has this date.');
  expect((await fetchProfile(app)).availableFrom).toBe(getDateFromToday(30));
});

test('a refused date of availability can be dismissed', async () => {
  const { app } = await openProfile();
  await app.getScope().outbox.enqueue('setAvailability', { availableFrom: '2040-02-30' });

  await press('Dismiss');

  expect(await screen.findByText('Tell the office when you can sail again.')).toBeOnTheScreen();
});

test('a user on board is not asked for a date of availability', async () => {
  await openProfile({ contracts: [[-20, null]] });

  await screen.findByText('MV Teluk Bayur');

  expect(screen.queryByText('Availability')).toBeNull();
});

test('sea time of several contracts is the same on Profile and Sea service', async () => {
  // 200 days and 200 days with 15 in common, and 10 days so far: 395 days.
  await openProfile({
    contracts: [
      [-599, -400],
      [-414, -215],
      [-9, null],
    ],
  });
  await screen.findByText('1 y 1 m');

  await press('View all');

  expect(await screen.findByText('395')).toBeOnTheScreen();
  expect(screen.getAllByText('1 y 1 m', { includeHiddenElements: true })).toHaveLength(2);
});

test('both revalidation routes show as days, and the decision is left to the authority', async () => {
  await openProfile({
    contracts: [
      [-400, -301],
      [-39, null],
    ],
  });

  await press('View all');
  await press('STCW', 'tab');

  expect(await screen.findByText('140 / 360')).toBeOnTheScreen();
  expect(screen.getByText('40 / 90')).toBeOnTheScreen();
  expect(screen.getByText(/Only the authority that issued your certificate decides/)).toBeOnTheScreen();
});

test('the PDF of service and certificates is shared offline, with markup in a name as text', async () => {
  const { app, user } = await openProfile({ fullName: 'Ayu <b>Lestari</b>', contracts: [[-100, -1]] });
  await server.office.putRecord('documents', {
    userExternalId: user.externalId,
    type: 'coc',
    extracted: { number: 'COC-62001' },
  });
  await app.synchronize();
  app.goOffline();

  await press('View all');
  await press('Share as PDF');

  await waitFor(() => expect(app.device.sharing.shares).toHaveLength(1));
  expect(app.device.sharing.shares[0].html).toMatch(/Ayu &lt;b&gt;Lestari.*100 days.*MV Teluk Bayur.*COC-62001/s);
});

test('a failure to share the PDF is shown', async () => {
  const { app } = await openProfile({ contracts: [[-100, -1]] });
  app.device.sharing.simulateFailure();

  await press('View all');
  await press('Share as PDF');

  expect(await screen.findByText(/The PDF could not be shared/)).toBeOnTheScreen();
});
