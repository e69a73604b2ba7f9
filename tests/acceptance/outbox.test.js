import { screen, waitFor } from '@testing-library/react-native';

import { getDateFromToday, launchSignedInApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer();
const VACANCY = { rank: 'Chief Officer', vesselType: 'Tanker', joinWindow: 'March', requirements: 'A valid COC.' };

async function applyOffline() {
  const vacancy = await server.office.putRecord('vacancies', { ...VACANCY, closesAt: getDateFromToday(10) });
  const app = await launchSignedInApp(server, await server.office.createUser());
  app.goOffline();
  await app.getScope().outbox.enqueue('applyToVacancy', { vacancyId: vacancy.id, rank: vacancy.rank });
  await press(/1 waiting to send/);
  await screen.findByText('Application: Chief Officer');
  return { app, vacancy };
}

async function countApplications({ id }) {
  const { results } = await server.office.sendRequest('GET', '/events');
  return results.filter((event) => JSON.stringify(event).includes(id)).length;
}

test('"Try now" sends a waiting write as soon as the link is back', async () => {
  const { app } = await applyOffline();
  app.link.setFault(() => null);

  await press('Try now');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('a write whose reply is lost makes one record, and the user sees success', async () => {
  const { app, vacancy } = await applyOffline();
  const faults = ['dropReply'];
  app.link.setFault(({ method }) => (method === 'POST' ? faults.pop() : null));

  await press('Try now');
  await screen.findByText('Everything is sent');

  expect([faults, await countApplications(vacancy)]).toEqual([[], 1]);
});

test('a refused write is listed with its reason', async () => {
  const { app, vacancy } = await applyOffline();
  await server.office.putRecord('vacancies', {
    ...VACANCY,
    externalId: vacancy.externalId,
    closesAt: getDateFromToday(-1),
  });

  app.goOnline();

  expect(await screen.findByText(/has closed/)).toBeOnTheScreen();
});

test('a cancelled write is never sent', async () => {
  const { app, vacancy } = await applyOffline();
  await press('Cancel: Application: Chief Officer');
  await press('Delete');
  await waitFor(() => expect(app.getScope().outbox.getItems()).toEqual([]));

  app.goOnline();
  await app.synchronize();

  expect(await countApplications(vacancy)).toBe(0);
});

test('a stored item that cannot be read is reported', async () => {
  const app = await launchSignedInApp(server, await server.office.createUser());
  await app.device.files.writeText(`${app.getScope().directories.outbox}/damaged.json`, '{');

  await app.restart();
  await press(/1 not accepted/);

  expect(await screen.findByText('An item could not be read')).toBeOnTheScreen();
});
