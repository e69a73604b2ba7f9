// Writes src/data/licences.json from the installed production packages. With --check, fails if it is out of date.
const fs = require('node:fs');
const path = require('node:path');

const { packages } = require('../package-lock.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/data/licences.json');
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** The lock file omits a licence that a package declares in the deprecated licenses array. */
function readLicenceName(directory, entry) {
  const manifestPath = path.join(directory, 'package.json');
  const licence = entry.license ?? JSON.parse(fs.readFileSync(manifestPath, 'utf8')).licenses?.[0]?.type;
  if (typeof licence !== 'string') {
    throw new Error(`The package in directory=${directory} declares no licence.`);
  }
  return licence.replace(/^\((.*)\)$/, '$1');
}

/** Returns the paragraphs of the licence files in directory, without their line breaks. */
function readLicenceParagraphs(directory) {
  return fs
    .readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap((fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/**
 * Returns { paragraphs, licences: { [licence]: { [package name]: indexes into paragraphs } } }.
 * Most licence texts differ only in their copyright line, so each distinct paragraph is stored once.
 */
function buildLicenceData() {
  const indexByParagraph = new Map();
  const licences = {};
  // An entry with os is a build tool's binary for one platform.
  const entries = Object.entries(packages).filter(
    ([key, { dev, devOptional, os }]) => key && !dev && !devOptional && !os,
  );
  for (const [packagePath, entry] of entries) {
    const directory = path.join(ROOT_DIRECTORY, packagePath);
    const name = packagePath.split('node_modules/').at(-1);
    const indexesByName = (licences[readLicenceName(directory, entry)] ??= {});
    // Of several installed versions of a package, the first that has a licence file is used.
    if (!indexesByName[name]?.length) {
      indexesByName[name] = readLicenceParagraphs(directory).map((paragraph) => {
        indexByParagraph.set(paragraph, indexByParagraph.get(paragraph) ?? indexByParagraph.size);
        return indexByParagraph.get(paragraph);
      });
    }
  }
  return { paragraphs: [...indexByParagraph.keys()], licences };
}

const output = `${JSON.stringify(buildLicenceData())}\n`;
if (!process.argv.includes('--check')) {
  fs.writeFileSync(OUTPUT_PATH, output);
} else if (fs.readFileSync(OUTPUT_PATH, 'utf8') !== output) {
  throw new Error('src/data/licences.json is out of date: run node scripts/generateLicences.js.');
}
