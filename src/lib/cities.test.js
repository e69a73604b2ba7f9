import { getCountryName, searchCities } from './cities';

const searchNames = (query) => searchCities(query).map(({ name }) => name);

test.each([
  ['sao paulo', 'São Paulo'],
  ['  SÃO   PAULO ', 'São Paulo'],
  ['tromso', 'Tromsø'],
  ['Tromsø', 'Tromsø'],
  ['gdansk', 'Gdańsk'],
  ['İSTANBUL', 'Istanbul'],
  ['St. Petersburg', 'Saint Petersburg'],
  ['xian', 'Xi’an'],
  ['mekkah', 'Makkah'],
  ['bombay', 'Mumbai'],
  ['tg priok', 'Tanjung Priok'],
  ['balik papan', 'Balikpapan'],
  ['chi minh', 'Ho Chi Minh City'],
])('%p finds %s first', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test.each([
  ['indonesia', 'Jakarta'],
  ['jepang', 'Tokyo'],
  ['arab saudi', 'Jeddah'],
  ['philipp', 'Quezon City'],
  ['india', 'Mumbai'],
])('the country %p lists its largest city, %s, first', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test.each([
  ['Valencia, Spain', 'ES'],
  ['valencia venez', 'VE'],
  ['spanyol valencia', 'ES'],
])('%p finds the city in that country', (query, countryCode) => {
  expect(searchCities(query)[0]).toMatchObject({ name: 'Valencia', countryCode });
});

test('a larger city ranks first among those of one name', () => {
  expect(searchCities('london')[0].countryCode).toBe('GB');
});

test('a whole name ranks before a larger city that starts with it', () => {
  expect(searchCities('male')[0].countryCode).toBe('MV');
});

test.each([
  ['Port Hedland', 'Australia/Perth'],
  ['Jebel Ali', 'Asia/Dubai'],
  ['Belawan', 'Asia/Jakarta'],
  ['Bitung', 'Asia/Makassar'],
  ['Balboa', 'America/Panama'],
  ['Ushuaia', 'America/Argentina/Ushuaia'],
])('the port %s is in %s', (name, timeZone) => {
  expect(searchCities(name)[0]).toMatchObject({ timeZone });
});

test('a city has its coordinates', () => {
  expect(searchCities('jakarta')[0]).toMatchObject({ latitude: -6.21, longitude: 106.85 });
});

test('a blank query suggests the largest cities', () => {
  expect(searchNames(' ')).toEqual(expect.arrayContaining(['Shanghai', 'Jakarta']));
});

test.each(['zzzz', '10685', '*', '東京', 'a '.repeat(100)])('%p finds nothing', (query) => {
  expect(searchCities(query)).toEqual([]);
});

test('a country is named in the app’s language', () => {
  expect([getCountryName('NL', 'en'), getCountryName('NL', 'id')]).toEqual(['Netherlands', 'Belanda']);
});
