// Draws the app's icons into assets/ from the Ionicons "boat" glyph, the same mark as on the sign-in screen.
const fs = require('node:fs');
const path = require('node:path');

const glyphMap = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');

const { launchBrowser } = require('../dev/tools/browser');

const FONT_PATH = require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
const RINGS = 'repeating-radial-gradient(circle at 88% 12%, #0033A0 0 142px, #1F4CAC 144px 150px, #0033A0 152px)';
// Android crops an adaptive icon to its middle two thirds, and draws a notification icon from its alpha channel.
const ICONS = [
  { name: 'icon', size: 1024, glyphFraction: 0.62, background: RINGS },
  { name: 'adaptive-icon', size: 1024, glyphFraction: 0.42 },
  { name: 'splash-icon', size: 1024, glyphFraction: 0.66 },
  { name: 'notification-icon', size: 96, glyphFraction: 0.96 },
];

async function main() {
  const browser = await launchBrowser();
  for (const { name, size, glyphFraction, background = 'none' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        @font-face { font-family: Icons; src: url(data:font/ttf;base64,${fs.readFileSync(FONT_PATH, 'base64')}) }
        body { margin: 0; height: ${size}px; display: grid; place-items: center; background: ${background};
               color: white; font: ${size * glyphFraction}px/1 Icons }
      </style>&#${glyphMap.boat};`);
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({ path: path.join(__dirname, '..', 'assets', `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

main();
