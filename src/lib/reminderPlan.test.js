import { createI18n } from '../i18n';
import { addDays, DAY_MS } from './dates';
import { buildPrayerAlerts } from './prayerAlerts';
import { buildReminderPlan } from './reminderPlan';

const TODAY = '2027-01-11';
const CLOCK = { nowMs: Date.parse(`${TODAY}T00:00:00Z`), phoneTimeZone: 'Asia/Jakarta' };
const PRAYER_PREFERENCES = {
  arePrayerAlertsEnabled: true,
  prayerLocation: { source: 'manual', latitude: -6.2, longitude: 106.8 },
};
const { t } = createI18n('en');

function createDocument(remainingDayCount, fields) {
  const extracted = { number: 'AB77', expiryDate: remainingDayCount && addDays(TODAY, remainingDayCount) };
  return { id: `id-${remainingDayCount}`, type: 'passport', status: 'verified', title: '', extracted, ...fields };
}

const createDocuments = (count, firstDayCount) =>
  Array.from({ length: count }, (_, index) => createDocument(firstDayCount + index));
const buildPlan = (documents, options) => buildReminderPlan({ documents, preferences: {}, ...CLOCK, t, ...options });
const selectChannel = (plan, name) => plan.filter(({ channel }) => channel === name);
const getTimes = (plan) => plan.map(({ timestampMs }) => new Date(timestampMs).toISOString());

test('a document is announced at 09:00 on the phone’s clock, 90, 30 and 7 days before it expires', () => {
  expect(getTimes(buildPlan([createDocument(100)]))).toEqual([
    '2027-01-21T02:00:00.000Z',
    '2027-03-22T02:00:00.000Z',
    '2027-04-14T02:00:00.000Z',
  ]);
});

test('a reminder stays at 09:00 on the day that summer time begins', () => {
  const plan = buildPlan([createDocument(69)], { phoneTimeZone: 'America/Los_Angeles' });

  expect(getTimes(plan).at(-1)).toBe('2027-03-14T16:00:00.000Z');
});

test('reminders whose time has passed are left out', () => {
  expect(buildPlan([createDocument(20)]).map(({ title }) => title)).toEqual(['Passport expires in 7 days']);
});

test.each([
  ['rejected', createDocument(100, { status: 'rejected' })],
  ['unconfirmed', createDocument(100, { status: 'review_needed' })],
  ['archived', createDocument(100, { archivedAt: '2027-01-01T00:00:00Z' })],
  ['never-expiring', createDocument(null)],
])('a %s document has no reminder', (_name, document) => {
  expect(buildPlan([document])).toEqual([]);
});

test('documents with one expiry date share a reminder that opens the list', () => {
  expect(buildPlan([createDocument(20), createDocument(20, { id: 'other' })])).toMatchObject([
    { title: '2 documents expire in 7 days', target: { name: 'Documents' } },
  ]);
});

test.each([
  [{ type: 'visa', title: 'US C1/D' }, 'US C1/D'],
  [{ type: 'other', title: 'ECDIS 2024' }, 'ECDIS 2024'],
  [{ type: 'visa', title: 'Schengen ab77' }, 'Visa'],
  [{ type: 'visa', title: 'Schengen 771 204' }, 'Visa'],
  [{ type: 'medical' }, 'A document'],
  [{ type: 'other', title: 'Yellow fever' }, 'A document'],
  [{ type: 'other', title: 'Tes narkoba' }, 'A document'],
])('the lock screen names %j as "%s"', (fields, expectedName) => {
  expect(buildPlan([createDocument(20, fields)])[0].title).toBe(`${expectedName} expires in 7 days`);
});

describe('with more than 64 notifications', () => {
  const options = { preferences: PRAYER_PREFERENCES };

  test('expiry reminders keep their slots', () => {
    const documents = createDocuments(10, 100);

    expect(selectChannel(buildPlan(documents, options), 'expiry')).toEqual(buildPlan(documents));
  });

  test('the soonest prayer alerts take the rest', () => {
    const alerts = selectChannel(buildPlan(createDocuments(10, 100), options), 'prayers');

    expect(getTimes(alerts)).toEqual(getTimes(buildPrayerAlerts({ ...options, ...CLOCK, maxCount: 34 })));
  });

  test('reminders alone can fill every slot, soonest first', () => {
    const documents = createDocuments(30, 100);
    const allTimes = documents.flatMap((document) => getTimes(buildPlan([document]))).sort();

    expect(getTimes(buildPlan(documents, options))).toEqual(allTimes.slice(0, 64));
  });

  test('reminders more than 400 days away wait for a later refill', () => {
    const plan = buildPlan(createDocuments(30, 1000), options);

    expect(plan).toHaveLength(64);
    expect(plan.at(-1).timestampMs - CLOCK.nowMs).toBeLessThan(14 * DAY_MS);
  });
});
