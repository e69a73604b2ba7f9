// npm run screenshots -- [--area NAME]... [--scene TEXT] [--variant NAME]... [--axe]
// Captures the scenes of dev/screenshots/scenes/ into screenshots/VARIANT/, with one contact sheet per area.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { launchBrowser, servePreview } = require('../tools/browser');
const { ROOT_DIRECTORY } = require('../tools/serverEnvironment');
const { createTemplateDirectory, startServer } = require('../tools/temporaryServer');
const { captureScene } = require('./scene');

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SHEET_COLUMN_COUNT = 5;
const VARIANTS = Object.fromEntries(
  ['light', 'dark'].flatMap((colorScheme) =>
    [390, 320].flatMap((width) =>
      ['en', 'id'].map((language) => [`${colorScheme}-${width}-${language}`, { colorScheme, width, language }]),
    ),
  ),
);
VARIANTS['large-text'] = { colorScheme: 'light', width: 390, language: 'id', fontScale: 2 };

async function writeContactSheets(browser, imagePaths, pathPrefix) {
  const page = await browser.newPage({ viewport: { width: 100, height: 100 } });
  for (let index = 0; index < imagePaths.length; index += SHEET_COLUMN_COUNT) {
    const figures = imagePaths.slice(index, index + SHEET_COLUMN_COUNT).map((imagePath) => {
      const source = `data:image/png;base64,${fs.readFileSync(imagePath, 'base64')}`;
      return `<div><img srcset="${source} 2x" style="border-radius:12px"><p>${path.parse(imagePath).name}</p></div>`;
    });
    const style = 'display:flex;gap:16px;width:max-content;margin:16px;background:#DDE0E5;font:14px sans-serif';
    await page.setContent(`<body style="${style}">${figures.join('')}</body>`);
    await page.screenshot({ path: `${pathPrefix}-${index / SHEET_COLUMN_COUNT + 1}.png`, fullPage: true });
  }
  await page.close();
}

async function captureArea({ area, variantName, options, browser, previewUrl, templateDirectory }) {
  const { scenes, hasWorker } = require(path.join(SCENES_DIRECTORY, area));
  const server = await startServer({ templateDirectory, hasWorker });
  const environment = { browser, previewUrl, server, variant: VARIANTS[variantName], sessions: new Map() };
  const imagePaths = [];
  try {
    for (const scene of scenes.filter(({ name }) => name.includes(options.scene ?? ''))) {
      const imagePath = path.join(OUTPUT_DIRECTORY, variantName, `${area}-${scene.name}.png`);
      const problems = await captureScene(scene, { ...environment, imagePath, runsAxe: options.axe });
      problems.forEach((problem) => console.error(`${variantName} ${area}-${scene.name}: ${problem}`));
      process.exitCode ||= problems.length > 0 ? 1 : 0;
      imagePaths.push(imagePath);
    }
  } finally {
    await server.stop();
  }
  await writeContactSheets(browser, imagePaths, path.join(OUTPUT_DIRECTORY, 'sheets', `${variantName}-${area}`));
  console.log(`${variantName} ${area}: ${imagePaths.length} scenes`);
}

async function main() {
  const { values: options } = parseArgs({
    options: {
      area: { type: 'string', multiple: true },
      scene: { type: 'string' },
      variant: { type: 'string', multiple: true },
      axe: { type: 'boolean' },
    },
  });
  const areas = options.area ?? fs.readdirSync(SCENES_DIRECTORY).map((name) => path.parse(name).name);
  const [browser, preview, templateDirectory] = await Promise.all([
    launchBrowser(),
    servePreview(),
    createTemplateDirectory({ hasDemoCompany: true }),
  ]);
  try {
    for (const variantName of options.variant ?? Object.keys(VARIANTS)) {
      for (const area of areas) {
        await captureArea({ area, variantName, options, browser, previewUrl: preview.url, templateDirectory });
      }
    }
  } finally {
    await browser.close();
    preview.stop();
    fs.rmSync(templateDirectory, { recursive: true, force: true });
  }
}

main();
