import { screen, waitFor } from '@testing-library/react-native';

import { getDateFromToday, launchSignedInApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

function putVacancy(fields) {
  return server.office.putRecord('vacancies', {
    vesselType: 'Container',
    joinWindow: 'March',
    requirements: '12 months in rank',
    closesAt: getDateFromToday(20),
    ...fields,
  });
}

async function openVacancies() {
  const app = await launchSignedInApp(server, await server.office.createUser({ role: 'applicant' }));
  await app.openScreen('Vacancies');
  return app;
}

async function applyFor(rank) {
  await press(new RegExp(`^${rank}, `));
  await press('Apply');
  await press('Send application');
}

test('acceptance check 11: single application per vacancy', async () => {
  await putVacancy({ rank: 'Bosun' });
  const app = await openVacancies();
  await applyFor('Bosun');
  await screen.findByText(/The office has your application/);
  app.goBack();

  await press(/^Bosun, Container, Applied/);

  expect(await screen.findByRole('button', { name: 'Apply' })).toBeDisabled();
  expect(screen.getByText('Applied')).toBeOnTheScreen();
});

test('an offline application that arrives after closing is shown as refused', async () => {
  const { externalId } = await putVacancy({ rank: 'Oiler' });
  const app = await openVacancies();
  app.goOffline();
  await applyFor('Oiler');
  await screen.findByText(/It counts only if it arrives before/);

  await putVacancy({ externalId, rank: 'Oiler', closesAt: getDateFromToday(0) });
  app.goOnline();

  expect(await screen.findByText('This vacancy has closed')).toBeOnTheScreen();
});

test('an application already made from another phone counts as sent', async () => {
  const { id } = await putVacancy({ rank: 'Fitter' });
  const app = await openVacancies();
  await press(/^Fitter, /);
  await press('Apply');
  await app.getScope().api.send('POST', `/vacancies/${id}/apply`);

  await press('Send application');

  await waitFor(() => expect(app.link.requests.filter(({ path }) => path.endsWith('/apply'))).toHaveLength(2));
  await waitFor(() => expect(app.getScope().outbox.getItems()).toEqual([]));
  expect(await screen.findByText(/The office has your application/)).toBeOnTheScreen();
});

test('the rank and vessel type filters combine', async () => {
  await putVacancy({ rank: 'Master', vesselType: 'Tug' });
  await putVacancy({ rank: 'Master', vesselType: 'Ferry' });
  await putVacancy({ rank: 'Cook', vesselType: 'Tug' });
  await openVacancies();

  await press('Rank, Any rank');
  await press(/Master/, 'radio');
  await press('Vessel type, Any vessel type');
  await press(/Tug/, 'radio');

  expect(await screen.findByText('1 open position')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Apply before/ })).toHaveAccessibleName(/^Master, Tug/);
});
