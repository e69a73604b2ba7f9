import { createStore } from 'zustand/vanilla';

import { createTestDevice } from '../../../tests/support/testDevice';
import { createI18n } from '../../i18n';
import { DAY_MS, MINUTE_MS } from '../../lib/dates';
import { createResourceCache } from '../../query/resourceCache';
import { getResourceKey } from '../../query/resources';
import { createSettings } from '../settings';
import { createNotifier } from './notifier';
import { createNotificationPermission } from './permission';

const PASSPORT = { id: 'passport', type: 'passport', status: 'verified', extracted: { expiryDate: '2027-06-01' } };
const PRAYER_PREFERENCES = {
  arePrayerAlertsEnabled: true,
  prayerLocation: { source: 'manual', latitude: -6.2, longitude: 106.8 },
};
const createNotices = (...titles) => ({
  results: titles.map((id) => ({ id, title: id, isUnread: true, publishedAt: '2027-01-10' })),
});

let device, settings, calendar, i18n, sessionStore, scope, notifier;

async function listNotifications(name) {
  await jest.advanceTimersByTimeAsync(0);
  return [...device.notifications[name].values()];
}
const listPresented = () => listNotifications('presented');
const listScheduled = () => listNotifications('scheduled');

function receiveData(name, data) {
  return scope.cache.queryClient.fetchQuery({
    queryKey: getResourceKey(name),
    queryFn: () => ({ data }),
    staleTime: 0,
  });
}

const setFlags = (featureFlags) => scope.accountStore.setState({ user: { featureFlags } });

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T00:00:00Z') });
  device = createTestDevice();
  settings = createSettings(device);
  calendar = { store: createStore(() => ({ timeZone: 'UTC' })) };
  i18n = createI18n('en');
  sessionStore = createStore(() => ({ status: 'loading', scope: null }));
  scope = {
    accountStore: createStore(() => ({ user: { featureFlags: ['voyage'] } })),
    cache: createResourceCache({}),
    outbox: { getItems: () => [] },
    preferences: { store: createStore(() => ({ values: {} })) },
  };
  const permission = createNotificationPermission(device);
  await permission.start();
  await permission.request();
  notifier = createNotifier({ device, sessionStore, settings, calendar, i18n, permission });
  notifier.start();
  sessionStore.setState({ status: 'signedIn', scope });
});

afterEach(() => jest.useRealTimers());

describe('changes', () => {
  test('a first load raises nothing', async () => {
    await receiveData('notices', createNotices('Old'));

    expect(await listPresented()).toEqual([]);
  });

  test('several new notices raise one notification that opens the list', async () => {
    await receiveData('notices', createNotices());
    await receiveData('notices', createNotices('First', 'Second'));

    expect(await listPresented()).toMatchObject([{ title: '2 new notices', target: { name: 'Notices' } }]);
  });

  test('a form’s title stays off the lock screen', async () => {
    await receiveData('forms', []);
    await receiveData('forms', [{ id: 'form', status: 'assigned', template: { title: 'Health declaration' } }]);

    expect(await listPresented()).toMatchObject([
      { title: 'You have a new task', body: 'Open Seabag for the details.' },
    ]);
  });

  test('the reply to the user’s own write raises nothing', async () => {
    await receiveData('profile', { pendingChanges: { phone: '1' } });
    await scope.cache.updateData('profile', () => ({ pendingChanges: null }));
    await receiveData('profile', { pendingChanges: null });

    expect(await listPresented()).toEqual([]);
  });

  test('a withdrawn profile change raises nothing when a fetch beats the reply', async () => {
    await receiveData('profile', { pendingChanges: { phone: '1' } });
    scope.outbox.getItems = () => [{ type: 'editProfile', status: 'waiting' }];
    await receiveData('profile', { pendingChanges: null });

    expect(await listPresented()).toEqual([]);
  });

  test('a first assignment is announced although it comes with its flag', async () => {
    setFlags(['joining']);
    await receiveData('assignments', [{ id: 'first', status: 'proposed' }]);

    expect(await listPresented()).toMatchObject([{ target: { name: 'Joining', params: { assignmentId: 'first' } } }]);
  });

  test('a cancellation is announced although it takes the flag away', async () => {
    scope.cache.queryClient.setQueryData(getResourceKey('assignments'), { data: [{ id: 'a', status: 'confirmed' }] });
    scope.accountStore.getState().user.featureFlags.push('joining');

    setFlags([]);

    expect(await listPresented()).toMatchObject([{ title: 'Your assignment was updated' }]);
  });

  test.each([
    ['notifiesNotices', 'statusChanges'],
    ['notifiesStatusChanges', 'notices'],
  ])('turning %s off leaves only %s', async (setting, expectedChannel) => {
    await settings.update({ [setting]: false });
    await Promise.all([receiveData('notices', createNotices()), receiveData('forms', [])]);

    await receiveData('notices', createNotices('New'));
    await receiveData('forms', [{ id: 'form', status: 'assigned' }]);

    expect(await listPresented()).toMatchObject([{ channel: expectedChannel }]);
  });
});

describe('reminders', () => {
  beforeEach(async () => {
    await receiveData('documents', [PASSPORT]);
    await listScheduled();
  });

  test('deleting a document cancels its reminders', async () => {
    await scope.cache.updateData('documents', () => []);

    expect(await listScheduled()).toEqual([]);
  });

  test('turning notifiesExpiry off cancels them', async () => {
    await settings.update({ notifiesExpiry: false });

    expect(await listScheduled()).toEqual([]);
  });

  test('they follow the phone’s zone', async () => {
    calendar.store.setState({ timeZone: 'Asia/Jakarta' });

    expect((await listScheduled())[0].timestampMs).toBe(Date.parse('2027-03-03T02:00:00Z'));
  });

  test('they follow the language', async () => {
    await i18n.changeLanguage('id');

    expect((await listScheduled())[0].title).toBe('Paspor kedaluwarsa dalam 90 hari');
  });

  test('an unchanged plan is not scheduled again', async () => {
    const schedule = jest.spyOn(device.notifications, 'schedule');

    device.appState.simulateChange('active');
    await listScheduled();

    expect(schedule).not.toHaveBeenCalled();
  });

  test('one that Android is late to deliver is not cancelled', async () => {
    const [dueReminder] = await listScheduled();
    jest.setSystemTime(dueReminder.timestampMs + 5 * MINUTE_MS);

    device.appState.simulateChange('active');

    expect(await listScheduled()).toContainEqual(dueReminder);
  });

  test('the 64 slots are refilled on foreground', async () => {
    scope.preferences.store.setState({ values: PRAYER_PREFERENCES });
    await listScheduled();
    jest.setSystemTime(Date.now() + 5 * DAY_MS);

    device.appState.simulateChange('active');

    const upcoming = (await listScheduled()).filter(({ timestampMs }) => timestampMs > Date.now());
    expect(upcoming.filter(({ channel }) => channel === 'expiry')).toHaveLength(3);
    expect(upcoming.filter(({ channel }) => channel === 'prayers')).toHaveLength(61);
  });

  test.each([
    ['they are turned off', () => scope.preferences.store.setState({ values: {} })],
    ['the voyage flag goes', () => setFlags([])],
  ])('prayer alerts are cancelled when %s', async (_name, disableAlerts) => {
    scope.preferences.store.setState({ values: PRAYER_PREFERENCES });
    await listScheduled();

    disableAlerts();

    expect(await listScheduled()).toHaveLength(3);
  });

  test('an update that is queued when the session ends leaves nothing scheduled', async () => {
    scope.preferences.store.setState({ values: PRAYER_PREFERENCES });

    sessionStore.setState({ status: 'signedOut', scope: null });

    expect(await listScheduled()).toEqual([]);
  });

  test('a permission granted in the phone’s settings schedules them on return', async () => {
    device.notifications.simulatePermission('denied');
    device.appState.simulateChange('active');
    await listScheduled();
    await device.notifications.clearAll();

    device.notifications.simulatePermission('granted');
    device.appState.simulateChange('active');

    expect(await listScheduled()).toHaveLength(3);
  });
});

test('the background task is registered for the length of the session', async () => {
  await notifier.waitUntilIdle();
  expect(device.backgroundTask.isRegistered).toBe(true);

  sessionStore.setState({ status: 'signedOut', scope: null });
  await notifier.waitUntilIdle();

  expect(device.backgroundTask.isRegistered).toBe(false);
});

test('a tap that is not handled before the session ends is not kept for the next user', () => {
  device.notifications.simulateTap({ target: { name: 'Notices' } });

  sessionStore.setState({ status: 'signedOut', scope: null });

  expect(notifier.tapStore.getState().target).toBeNull();
});
