import { screen, waitFor } from '@testing-library/react-native';

import { createCrewMember, formatDateFromToday, waitForReadiness } from '../support/crewRecords';
import { startLink } from '../support/link';
import { getDateFromToday, launchSignedInApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const findButton = (name) => screen.findByRole('button', { name });
const queryButton = (name) => screen.queryByRole('button', { name });

test('acceptance check 4: expiry alert', async () => {
  const user = await createCrewMember(server);
  await user.putDocument('coc', 60);

  await launchSignedInApp(server, user);

  expect(await findButton('Certificate of Competency')).toHaveTextContent(/Expires in 60 days/);
  expect(queryButton('Expiring: 1, within 90 days')).toBeOnTheScreen();
});

test('acceptance check 8: readiness percentage', async () => {
  const user = await createCrewMember(server);
  await user.putAssignment({
    readinessItems: [true, true, false, true].map((met, index) => ({ label: `Item ${index}`, met })),
  });

  await launchSignedInApp(server, user);

  await waitForReadiness(75);
  expect(screen.getByText('3 of 4')).toBeOnTheScreen();
});

test('an assignment without readiness items shows "No checklist yet"', async () => {
  const user = await createCrewMember(server);
  await user.putAssignment();

  await launchSignedInApp(server, user);

  expect(await findButton('Next assignment · Confirmed')).toHaveTextContent(/No checklist yet/);
  expect(screen.queryByLabelText('Readiness')).not.toBeOnTheScreen();
});

test('on board, days served and days to sign-off are shown above the next assignment', async () => {
  const user = await createCrewMember(server);
  await user.putAssignment({ vesselName: 'MV Coral Meridian', plannedJoin: getDateFromToday(200) });
  await user.putAssignment({
    status: 'onboard',
    plannedJoin: getDateFromToday(-99),
    plannedSignOff: getDateFromToday(80),
  });

  await launchSignedInApp(server, user);

  await findButton(/On board/);
  const [onboardCard, nextCard] = screen.getAllByRole('button', { name: /MV / });
  expect(onboardCard).toHaveTextContent(/Served100 daysTo sign-off80 days/);
  expect(nextCard).toHaveTextContent(/MV Coral Meridian/);
});

test('after sign-off with no next assignment, Home points to the vacancies', async () => {
  const user = await createCrewMember(server);
  await user.putDocument('passport', 900);
  await user.putAssignment({ status: 'completed', plannedJoin: getDateFromToday(-200) });

  await launchSignedInApp(server, user);

  expect(await findButton(/No assignment planned/)).toBeOnTheScreen();
});

test('a passport with 120 days left fails a 9-month contract, and its warning opens the timeline', async () => {
  const user = await createCrewMember(server);
  await user.putDocument('passport', 120);
  await user.putDocument('coc', 900);
  await user.putAssignment({ plannedSignOff: getDateFromToday(22 + 273) });
  await launchSignedInApp(server, user);
  await findButton('Expiring: 0, within 90 days');

  await press(`Renew by ${formatDateFromToday(22)}`);

  expect(await screen.findByText('1 to renew')).toBeOnTheScreen();
  expect(screen.getByText(`Valid until ${formatDateFromToday(900)}`)).toBeOnTheScreen();
});

test('without plannedSignOff, a passport with 120 days left raises no warning', async () => {
  const user = await createCrewMember(server);
  await user.putDocument('passport', 120);
  await user.putAssignment();

  await launchSignedInApp(server, user);

  expect(await screen.findByText('Nothing urgent')).toBeOnTheScreen();
});

test('a resource that failed to load shows neither a zero nor the all-clear state until a retry succeeds', async () => {
  const user = await createCrewMember(server);
  await user.putDocument('passport', 900);
  const link = await startLink(server.url);
  const failure = {
    status: 500,
    headers: { 'Seabag-Api': '1', 'Content-Type': 'application/json' },
    body: '{"code":"server_error"}',
  };
  link.setFault(({ path }) => (path === '/forms' ? failure : null));
  try {
    await launchSignedInApp(server, user, { link });
    await findButton(/Some details did not load/);

    expect(queryButton('Tasks: not loaded yet')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing urgent')).not.toBeOnTheScreen();

    link.setFault(() => null);
    await press(/Some details did not load/);

    expect(await screen.findByText('Nothing urgent')).toBeOnTheScreen();
  } finally {
    await link.stop();
  }
});

test('a refused write is listed under "Needs your attention"', async () => {
  const user = await createCrewMember(server);
  const { id: documentId } = await user.putDocument('coc', 900);
  const app = await launchSignedInApp(server, user);

  // The server refuses to delete a verified document.
  await app.getScope().outbox.enqueue('deleteDocument', { documentId, type: 'coc', title: 'Master' });

  expect(await findButton('Delete: Master')).toHaveTextContent(/Not accepted/);
});

test('a pending user is told that approval is awaited, and gets no card without its flag', async () => {
  const user = await createCrewMember(server, { approvalStatus: 'pending', isInvited: true });
  await user.putAssignment();

  await launchSignedInApp(server, user);

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  expect(queryButton(/^(Tasks|Joining|Health|Payslips|Finance)|MV Selat Makassar/)).not.toBeOnTheScreen();
});

test('a shortcut disappears when the office withdraws its flag', async () => {
  const user = await createCrewMember(server);
  await launchSignedInApp(server, user);
  await findButton('Payslips');

  await server.office.createUser({ externalId: user.externalId, email: user.email, isPayslipEligible: false });

  await waitFor(() => expect(queryButton('Payslips')).not.toBeOnTheScreen());
  expect(queryButton('Finance')).toBeOnTheScreen();
});

test('each card and shortcut opens its screen', async () => {
  const user = await createCrewMember(server);
  await user.putAssignment();
  const app = await launchSignedInApp(server, user);
  const screenNamesByControl = [
    [/MV Selat Makassar/, 'Joining'],
    [/^Tasks: /, 'Tasks'],
    [/^Expiring: /, 'Documents'],
    [/^Notices: /, 'Notices'],
    ['Open notices', 'Notices'],
    [/Start with your passport/, 'AddDocument'],
    [/Check your profile/, 'Profile'],
    ...['Joining', 'Health', 'Payslips', 'Finance', 'Vacancies'].map((name) => [name, name]),
    [/Crewing office, emergencies/, 'Help'],
  ];

  for (const [controlName, screenName] of screenNamesByControl) {
    await press(controlName);
    await waitFor(() => expect(app.navigationRef.getCurrentRoute().name).toBe(screenName));
    await app.openScreen('Home');
  }
});
