// Writes src/data/licences.json from package-lock.json. With --check, fails if that file is out of date instead.
const fs = require('node:fs');
const path = require('node:path');

const { packages } = require('../package-lock.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/data/licences.json');

/** The lock file omits a licence that a package declares in the deprecated licenses array. */
function readLicence(packagePath, entry) {
  const manifestPath = path.join(ROOT_DIRECTORY, packagePath, 'package.json');
  const licence = entry.license ?? JSON.parse(fs.readFileSync(manifestPath, 'utf8')).licenses?.[0]?.type;
  if (typeof licence !== 'string') {
    throw new Error(`The package at path=${packagePath} declares no licence.`);
  }
  return licence.replace(/^\((.*)\)$/, '$1');
}

function buildLicenceList() {
  const namesByLicence = {};
  for (const [packagePath, entry] of Object.entries(packages)) {
    // An entry with os is a build tool's binary for one kind of computer.
    if (packagePath && !entry.dev && !entry.devOptional && !entry.os) {
      (namesByLicence[readLicence(packagePath, entry)] ??= new Set()).add(packagePath.split('node_modules/').at(-1));
    }
  }
  const licences = Object.keys(namesByLicence).sort();
  const lines = licences.map(
    (licence) => `${JSON.stringify(licence)}:${JSON.stringify([...namesByLicence[licence]].sort())}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
}

if (!process.argv.includes('--check')) {
  fs.writeFileSync(OUTPUT_PATH, buildLicenceList());
} else if (fs.readFileSync(OUTPUT_PATH, 'utf8') !== buildLicenceList()) {
  throw new Error('src/data/licences.json is out of date: run node scripts/generateLicences.js.');
}
