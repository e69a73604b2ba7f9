import fc from 'fast-check';

import { formatCoordinate, formatPosition, parsePosition } from './position';

test.each([
  ["06°06.5'S 106°53.2'E", ''],
  ['', '06°06.5′S, 106°53.2′E'],
  ["106°53.2'E 06°06.5'S", ''],
  ['S 6 06.5 E 106 53.2', ''],
  ["Lat: 06°06'.5 S  Long: 106°53'.2 E", ''],
  ['06-06.5S/106-53.2E', ''],
  ['0606.5S 10653.2E', ''],
  ['6 06.5 S', '106 53.2 E'],
  [' 6 06,5 s ', '106 53,2 e'],
  ['6º06’30” LS', '106°53\'12" BT'],
  ['6 06.5 south', '106 53.2 east'],
  ['-6 06.5', '+106 53.2'],
  ['-6.108', '106.887'],
  ['−6,108', '106,887'],
  ['-6.108, 106.887', ''],
  ['-6.108,106.887', ''],
  ['-6,108 106,887', ''],
  ['-6,108; 106,887', ''],
])('%p and %p read as 06°06.5′S 106°53.2′E', (latitudeText, longitudeText) => {
  const { latitude, longitude } = parsePosition({ latitude: latitudeText, longitude: longitudeText });

  expect(formatPosition({ latitude: latitude.degrees, longitude: longitude.degrees })).toBe('06°06.5′S 106°53.2′E');
});

test('a minus sign applies to the minutes of zero degrees', () => {
  expect(parsePosition({ latitude: '-0 30', longitude: '' }).latitude).toEqual({ degrees: -0.5 });
});

test.each([
  ['', 'required'],
  ['Jakarta', 'format'],
  ['6.06.5 S', 'format'],
  ['6.5 30 S', 'format'],
  ['6 60 S', 'minutes'],
  ['-6 06.5 S', 'sign'],
  ['90 00.1 N', 'latitudeRange'],
  ['106 53.2 E', 'latitudeHemisphere'],
])('the latitude %p is refused as %s', (text, error) => {
  expect(parsePosition({ latitude: text, longitude: '0' }).latitude).toEqual({ error });
});

test.each([
  ['180 00.1 W', 'longitudeRange'],
  ['6 S', 'longitudeHemisphere'],
])('the longitude %p is refused as %s', (text, error) => {
  expect(parsePosition({ latitude: '0', longitude: text }).longitude).toEqual({ error });
});

test('minutes that round to 60 carry into the degrees', () => {
  expect(formatCoordinate(-9.99999, 'longitude')).toBe('010°00.0′W');
});

test('a formatted position reads back to within a tenth of a minute', () => {
  const createDegrees = (limit) => fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((value) => value / 1e4);

  fc.assert(
    fc.property(createDegrees(90), createDegrees(180), (latitude, longitude) => {
      const position = parsePosition({ latitude: formatPosition({ latitude, longitude }), longitude: '' });

      expect(position.latitude.degrees).toBeCloseTo(latitude, 2);
      expect(position.longitude.degrees).toBeCloseTo(longitude, 2);
    }),
    { seed: 5 },
  );
});
