import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';

import { timeZones } from '../data/cities.json';
import { getZoneOffsetMinutes } from './timeZones';

dayjs.extend(timezone);

const JANUARY_MS = Date.parse('2027-01-15T12:00Z');
const JULY_MS = Date.parse('2027-07-15T12:00Z');

afterEach(() => jest.restoreAllMocks());

test.each([JANUARY_MS, JULY_MS])('every bundled zone agrees with dayjs’s timezone plugin at %i', (timestampMs) => {
  // Adding 0 turns −0 into 0.
  const expectedOffsets = timeZones.map((timeZone) => [timeZone, dayjs(timestampMs).tz(timeZone).utcOffset() + 0]);

  expect(timeZones.map((timeZone) => [timeZone, getZoneOffsetMinutes(timeZone, timestampMs)])).toEqual(expectedOffsets);
});

test.each([
  ['Asia/Kathmandu', 345, 345],
  ['Pacific/Chatham', 825, 765],
  ['Australia/Lord_Howe', 660, 630],
  ['America/St_Johns', -210, -150],
])('%s is at %i minutes in January and %i in July', (timeZone, ...expectedOffsets) => {
  const timestamps = [JANUARY_MS, JULY_MS];

  expect(timestamps.map((timestampMs) => getZoneOffsetMinutes(timeZone, timestampMs))).toEqual(expectedOffsets);
  expect(timestamps.map((timestampMs) => dayjs(timestampMs).tz(timeZone).utcOffset())).toEqual(expectedOffsets);
});

test('the offset is right in the hour after midnight', () => {
  expect(getZoneOffsetMinutes('Asia/Jakarta', Date.parse('2027-01-01T00:30:45+07:00'))).toBe(420);
});

test('a zone that the phone lacks has a null offset', () => {
  expect(getZoneOffsetMinutes('Asia/Unknown', JANUARY_MS)).toBeNull();
});

test('a phone that knows only Europe/Kiev gives the offset of Europe/Kyiv', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Europe/Kyiv') {
      throw new RangeError('Invalid timeZone: Europe/Kyiv');
    }
    return new DateTimeFormat(locale, options);
  });

  jest.isolateModules(() => {
    expect(require('./timeZones').getZoneOffsetMinutes('Europe/Kyiv', JANUARY_MS)).toBe(120);
  });
});
