// Writes src/data/ramadan.json from the Umm al-Qura calendar in Node's ICU. Usage: node scripts/buildRamadanTable.js
const fs = require('node:fs');
const path = require('node:path');

const DAY_MS = 86_400_000;
const RAMADAN_MONTH = 9;
const monthFormat = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', { month: 'numeric', timeZone: 'UTC' });
const isRamadan = (timestampMs) => parseInt(monthFormat.format(timestampMs), 10) === RAMADAN_MONTH;

const ranges = [];
for (let timestampMs = Date.UTC(2010, 0, 1); timestampMs < Date.UTC(2100, 0, 1); timestampMs += DAY_MS) {
  if (isRamadan(timestampMs)) {
    const date = new Date(timestampMs).toISOString().slice(0, 10);
    if (!isRamadan(timestampMs - DAY_MS)) {
      ranges.push([date]);
    }
    ranges.at(-1)[1] = date;
  }
}
fs.writeFileSync(path.join(__dirname, '..', 'src', 'data', 'ramadan.json'), `${JSON.stringify(ranges)}\n`);
