import { screen, waitFor } from '@testing-library/react-native';

import { createCrewMember, formatDateFromToday, waitForReadiness } from '../support/crewRecords';
import { getDateFromToday, launchSignedInApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const JOINING_PACK = {
  travelLegs: [
    {
      bookingReference: 'QX7B2L',
      fromName: 'Jakarta',
      fromCode: 'CGK',
      toName: 'Singapore',
      toCode: 'SIN',
      departureDate: getDateFromToday(2),
      departureTime: '08:35',
      departureTimeZone: 'Asia/Jakarta',
      arrivalDate: getDateFromToday(2),
      arrivalTime: '11:25',
      arrivalTimeZone: 'Asia/Singapore',
    },
  ],
  portAgent: { name: 'Merlion Agencies', phone: '+65 8000 0142' },
  hotel: { name: 'Keppel Quay Hotel', phone: '+65 6000 0175' },
};

async function launchOnScreen(user, screenName) {
  const app = await launchSignedInApp(server, user);
  await app.openScreen(screenName);
  return app;
}

describe('with the network off from launch', () => {
  async function launchJoinerOffline() {
    const user = await createCrewMember(server);
    await user.putAssignment(JOINING_PACK);
    await user.putPassportWithScan();
    const app = await launchOnScreen(user, 'Joining');
    await press(/^Download \d+ KB/);
    await screen.findByText(/All on this phone/);
    app.goOffline();
    return app.restart();
  }

  test('one tap shows the flight, with each time in its own zone, and the booking reference', async () => {
    await launchJoinerOffline();

    await press('Joining');

    for (const text of ['08:35', '11:25', '1 h 50 min', 'Ref. QX7B2L']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('two taps call the port agent', async () => {
    const { device } = await launchJoinerOffline();

    await press('Joining');
    await press(/^Call \+65 8000 0142/);

    await waitFor(() => expect(device.system.openUrl).toHaveBeenCalledWith('tel:+6580000142'));
  });

  test('two taps open the passport scan', async () => {
    await launchJoinerOffline();

    await press('Joining');
    await press(/Passport/);

    expect(await screen.findByLabelText(/^Page 1/)).toBeOnTheScreen();
  });
});

test('Joining lists the steps with their states, and updates newest first', async () => {
  const user = await createCrewMember(server);
  await user.putAssignment({
    joiningSteps: [{ name: 'Visa', state: 'blocked', note: 'Waiting for a new photo' }],
    updates: [
      { text: 'Update: port changed', postedAt: '2026-01-01T00:00:00Z' },
      { text: 'Update: flight booked', postedAt: '2026-01-02T00:00:00Z' },
    ],
  });

  await launchOnScreen(user, 'Joining');

  const updates = await screen.findAllByText(/^Update: /);
  expect(updates.map(({ props }) => props.children)).toEqual(['Update: flight booked', 'Update: port changed']);
  expect(screen.getByText('Blocked')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for a new photo')).toBeOnTheScreen();
});

test.each(['Joining', 'Health'])('%s switches from the on-board assignment to the next', async (screenName) => {
  const user = await createCrewMember(server);
  await user.putAssignment({ status: 'onboard', plannedJoin: getDateFromToday(-30) });
  await user.putAssignment({ vesselName: 'MV Coral Meridian' });
  await launchOnScreen(user, screenName);
  await screen.findByRole('tab', { name: 'On board', selected: true });

  await press('Next assignment', 'tab');

  expect(await screen.findByText('MV Coral Meridian')).toBeOnTheScreen();
  expect(screen.queryByText('MV Selat Makassar')).not.toBeOnTheScreen();
});

test('the flight home stays reachable from Home after the assignment is completed', async () => {
  const user = await createCrewMember(server);
  await user.putAssignment({
    ...JOINING_PACK,
    status: 'completed',
    plannedJoin: getDateFromToday(-200),
    plannedSignOff: getDateFromToday(-1),
  });
  await launchSignedInApp(server, user);

  await press(/Travel home/);

  expect(await screen.findByText('Ref. QX7B2L')).toBeOnTheScreen();
});

test('a missing checklist item gives its reason and opens the upload of that document type', async () => {
  const user = await createCrewMember(server);
  await user.putAssignment({ readinessItems: [{ label: 'Valid passport', documentType: 'passport' }] });
  const { navigationRef } = await launchOnScreen(user, 'Health');

  await press('Not uploaded yet');

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'AddDocument', params: { type: 'passport' } }),
  );
});

test('offline, readiness falls when the date passes the expiry of a document', async () => {
  const user = await createCrewMember(server);
  await user.putDocument('coc', 0);
  await user.putAssignment({
    readinessItems: [
      { label: 'Certificate', documentType: 'coc' },
      { label: 'Briefing', met: true },
    ],
  });
  const app = await launchOnScreen(user, 'Health');
  await waitForReadiness(100);
  app.goOffline();

  app.context.calendar.store.setState({ today: getDateFromToday(1) });

  await waitForReadiness(50);
});

test('Health warns about a vaccination that expires before sign-off, but not about one that is renewed', async () => {
  const user = await createCrewMember(server);
  await user.putAssignment({ plannedSignOff: getDateFromToday(295) });
  for (const [title, dateOffset, validityOffset] of [
    ['Cholera', -600, 120],
    ['Typhoid', -900, 120],
    ['Typhoid', -5, 1000],
  ]) {
    const dates = { date: getDateFromToday(dateOffset), validUntil: getDateFromToday(validityOffset) };
    await user.putRecord('health-records', { kind: 'vaccination', title, ...dates });
  }

  await launchOnScreen(user, 'Health');

  await screen.findByText('Vaccinations');
  expect(screen.getAllByText(`Renew by ${formatDateFromToday(22)}`)).toHaveLength(1);
});

test('for the next contract, Health also counts a document that expires during the current one', async () => {
  const user = await createCrewMember(server);
  await user.putDocument('coc', 10);
  await user.putAssignment({
    status: 'onboard',
    plannedJoin: getDateFromToday(-30),
    plannedSignOff: getDateFromToday(20),
  });
  await user.putAssignment({ plannedSignOff: getDateFromToday(295) });
  await launchOnScreen(user, 'Health');

  await press('Next assignment', 'tab');

  await screen.findByRole('tab', { name: 'Next assignment', selected: true });
  expect(await screen.findByText('1 to renew')).toBeOnTheScreen();
});

test('without a medical exam, Health takes the medical status from the verified document', async () => {
  const user = await createCrewMember(server);
  await user.putDocument('medical', -3);

  await launchOnScreen(user, 'Health');

  expect(await screen.findByText(`Expired ${formatDateFromToday(-3)}`)).toBeOnTheScreen();
});
