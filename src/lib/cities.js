// src/data/cities.json holds { countries, timeZones, names, lines }. lines is one ASCII string, largest city first:
//   " KEY/ ALIAS/|COUNTRY,LATITUDE,LONGITUDE,TIME_ZONE_INDEX,NAME_INDEX"
// Coordinates are in hundredths of a degree, and NAME_INDEX is absent if the name is the
// capitalised key. Hermes stores ASCII at a byte per character and has no JIT, so a search is a native indexOf over
// that string, and only the lines that match are parsed.
import { capitalizeWords, normalizeSearchText } from './searchText';

const MAX_RESULT_COUNT = 40;
// Each country is one more scan of the list.
const MAX_COUNTRY_COUNT = 4;
const MIN_COUNTRY_PREFIX_LENGTH = 3;
// A shorter query is more often the start of a large city's name than the whole name of a small one.
const MIN_EXACT_MATCH_LENGTH = 4;
const MAX_WORD_COUNT = 8;

function loadCityList() {
  return require('../data/cities.json');
}

/** Returns the first MAX_RESULT_COUNT lines that contain text and satisfy isMatch. */
function findLines(text, isMatch = () => true) {
  const { lines } = loadCityList();
  const matches = [];
  let index = lines.indexOf(text);
  while (index !== -1 && matches.length < MAX_RESULT_COUNT) {
    const endIndex = lines.indexOf('\n', index);
    const line = lines.slice(lines.lastIndexOf('\n', index) + 1, endIndex);
    if (isMatch(line)) {
      matches.push(line);
    }
    index = lines.indexOf(text, endIndex);
  }
  return matches;
}

function findCountryCodes(text) {
  const { countries } = loadCityList();
  return Object.keys(countries).filter((code) => countries[code].keys.includes(text));
}

function findCountryLines(text) {
  return findCountryCodes(text)
    .slice(0, MAX_COUNTRY_COUNT)
    .flatMap((code) => findLines(`|${code},`));
}

/** Reads the words as a city and a country, in either order: "santos brazil". */
function findCityInCountryLines(words) {
  return words.slice(1).flatMap((_word, index) => {
    const parts = [words.slice(0, index + 1), words.slice(index + 1)].map((part) => ` ${part.join(' ')}`);
    return [parts, [...parts].reverse()].flatMap(([cityText, countryText]) => {
      const codes = findCountryCodes(countryText);
      return codes.length > 0 ? findLines(cityText, (line) => codes.includes(line.split('|')[1].slice(0, 2))) : [];
    });
  });
}

function findMatchingLines(query) {
  const words = query.split(' ');
  if (words.length > MAX_WORD_COUNT) {
    return [];
  }
  const nameLines = findLines(` ${query}`);
  const isExactMatch = (line) => line.startsWith(` ${query}/`) || line.includes(`/ ${query}/`);
  const lines = [
    ...(query.length >= MIN_EXACT_MATCH_LENGTH ? nameLines.filter(isExactMatch) : []),
    ...findCountryLines(` ${query}/`),
    ...nameLines,
  ];
  if (lines.length < MAX_RESULT_COUNT && query.length >= MIN_COUNTRY_PREFIX_LENGTH) {
    lines.push(...findCountryLines(` ${query}`), ...findCityInCountryLines(words));
  }
  // "Tanjung Pinang" is also written as one word.
  return lines.length === 0 && words.length > 1 ? findLines(` ${words.join('')}`) : lines;
}

function parseLine(line) {
  const { timeZones, names } = loadCityList();
  const [keys, fields] = line.split('|');
  const [countryCode, latitude, longitude, timeZoneIndex, nameIndex] = fields.split(',');
  const key = keys.slice(1, keys.indexOf('/'));
  return {
    id: `${key},${latitude},${longitude}`,
    name: nameIndex ? names[nameIndex] : capitalizeWords(key),
    countryCode,
    timeZone: timeZones[timeZoneIndex],
    latitude: latitude / 100,
    longitude: longitude / 100,
  };
}

/** Matches the start of any word of a city or its country, largest first. A blank query gives the largest cities. */
export function searchCities(query) {
  const normalizedQuery = normalizeSearchText(query);
  if (!normalizedQuery && query.trim()) {
    return [];
  }
  const lines = normalizedQuery ? findMatchingLines(normalizedQuery) : findLines('|');
  return [...new Set(lines)].slice(0, MAX_RESULT_COUNT).map(parseLine);
}

/** language is 'en' or 'id'. Like searchCities, this loads the list. */
export function getCountryName(countryCode, language) {
  return loadCityList().countries[countryCode][language];
}
