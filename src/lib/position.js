const AXES = {
  latitude: { maxDegrees: 90, digitCount: 2, letters: ['N', 'S'] },
  longitude: { maxDegrees: 180, digitCount: 3, letters: ['E', 'W'] },
};
// Indonesian: Lintang Utara and Selatan, Bujur Timur and Barat.
const HEMISPHERE_WORDS = {
  N: ['NORTH', 'LU', 'U'],
  S: ['SOUTH', 'LS'],
  E: ['EAST', 'BT', 'T'],
  W: ['WEST', 'BB', 'B'],
};
const LABEL_WORDS = ['LAT', 'LATITUDE', 'LON', 'LONG', 'LONGITUDE', 'LINTANG', 'BUJUR', 'DEG', 'MIN'];
const COORDINATE_PATTERN = /^([NSEW]?) ?([+-]?) ?((?:\d+[ -]+){0,2}\d+(?:[.,]\d+)?) ?([NSEW]?)$/;
// Each captures the two coordinates of a whole position.
const PAIR_PATTERNS = [
  /^([^NSEW]+[NSEW])[ ,;/-]*([^NSEW]+[NSEW])$/,
  /^([NSEW][^NSEW]+?)[ ,;/]*([NSEW][^NSEW]+)$/,
  /^([^;/]+?) ?[;/] ?([^;/]+)$/,
  /^([+-]?\d+[.,]\d+)(?: ?, | )([+-]?\d+[.,]\d+)$/,
  /^([+-]?\d+\.\d+),([+-]?\d+\.\d+)$/,
];

function normalizeWord(word) {
  const letter = Object.keys(HEMISPHERE_WORDS).find((key) => HEMISPHERE_WORDS[key].includes(word));
  return LABEL_WORDS.includes(word) ? ' ' : (letter ?? word);
}

function normalizePositionText(text) {
  return (
    text
      .replace(/[−–—]/g, '-')
      // Charts put the unit before the fraction: 06'.5.
      .replace(/(\d)['′’]([.,]\d)/g, '$1$2')
      .replace(/[°º˚*'′’‘´"″”“:()]/g, ' ')
      .toUpperCase()
      .replace(/[A-Z]+/g, normalizeWord)
      .replace(/\s+/g, ' ')
      .trim()
  );
}

function splitNumbers(text, digitCount) {
  // Reports and NMEA sentences run degrees and minutes together: 0606.5 and 10653.2.
  const joinedPattern = new RegExp(`^(\\d{${digitCount}})(\\d\\d(?:\\.\\d+)?)$`);
  return text.replace(',', '.').replace(joinedPattern, '$1 $2').split(/[ -]+/).map(Number);
}

function parseCoordinate(text, axis) {
  const { maxDegrees, digitCount, letters } = AXES[axis];
  const match = text.match(COORDINATE_PATTERN);
  if (!match || (match[1] && match[4])) {
    return { error: text ? 'format' : 'required' };
  }
  const [, leadingLetter, sign, numbers, trailingLetter] = match;
  const letter = leadingLetter || trailingLetter;
  const [degrees, minutes = 0, seconds = 0] = splitNumbers(numbers, digitCount);
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (letter && !letters.includes(letter)) {
    return { error: `${axis}Hemisphere` };
  }
  if (letter && sign) {
    return { error: 'sign' };
  }
  if (minutes >= 60 || seconds >= 60) {
    return { error: 'minutes' };
  }
  if (magnitude > maxDegrees) {
    return { error: `${axis}Range` };
  }
  return { degrees: sign === '-' || letter === letters[1] ? -magnitude : magnitude };
}

function splitPair(text) {
  const parts = PAIR_PATTERNS.map((pattern) => text.match(pattern))
    .find(Boolean)
    ?.slice(1)
    .map((part) => part.trim());
  return parts && /[EW]/.test(parts[0]) ? parts.reverse() : parts;
}

/**
 * Takes the text of the latitude and longitude fields. A whole position in either one overrides the other.
 * Returns { latitude, longitude }, each { degrees } or { error } with a key of voyage.position.errors.
 */
export function parsePosition({ latitude, longitude }) {
  const texts = [latitude, longitude].map(normalizePositionText);
  const [latitudeText, longitudeText] = splitPair(texts[0]) ?? splitPair(texts[1]) ?? texts;
  return {
    latitude: parseCoordinate(latitudeText, 'latitude'),
    longitude: parseCoordinate(longitudeText, 'longitude'),
  };
}

/** Degrees and decimal minutes, as on the bridge: 06°06.5′S. axis is 'latitude' or 'longitude'. */
export function formatCoordinate(degrees, axis) {
  const { digitCount, letters } = AXES[axis];
  const tenthsOfMinutes = Math.round(Math.abs(degrees) * 600);
  const degreeText = String(Math.floor(tenthsOfMinutes / 600)).padStart(digitCount, '0');
  const minuteText = ((tenthsOfMinutes % 600) / 10).toFixed(1).padStart(4, '0');
  return `${degreeText}°${minuteText}′${letters[degrees < 0 ? 1 : 0]}`;
}

export function formatPosition({ latitude, longitude }) {
  return `${formatCoordinate(latitude, 'latitude')} ${formatCoordinate(longitude, 'longitude')}`;
}

/** Whole degrees, with a no-break space: 6°S 107°E. */
export function formatShortPosition(position) {
  return Object.entries(AXES)
    .map(([axis, { letters }]) => `${Math.round(Math.abs(position[axis]))}°${letters[position[axis] < 0 ? 1 : 0]}`)
    .join('\u00a0');
}
