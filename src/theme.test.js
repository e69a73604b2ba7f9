import { THEMES } from './theme';

const TONES = ['neutral', 'success', 'warning', 'danger', 'info'];
const TEXT_PAIRS = [
  ...['text', 'secondary', 'muted', 'accent', ...TONES].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
  ]),
  ['muted', 'inset'],
  ['onPrimary', 'primary'],
  ['onHero', 'hero'],
  ['onHeroMuted', 'hero'],
];

// The relative luminance of WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.keys(THEMES))('text in the %s theme has a contrast of 4.5 or more', (themeName) => {
  const weakPairs = TEXT_PAIRS.filter((pair) => {
    const luminances = pair.map((name) => calculateLuminance(THEMES[themeName].colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });

  expect(weakPairs).toEqual([]);
});
