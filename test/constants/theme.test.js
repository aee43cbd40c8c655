import { colors, tones } from '../../src/constants/theme.js';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(tones))('the %s tone has a contrast of 7:1', (_, { text, fill }) => {
  expect(getContrast(text, fill)).toBeGreaterThanOrEqual(7);
});

test.each([
  ['text', 'divider'],
  ['textSecondary', 'background'],
  ['textSecondary', 'primaryTint'],
  ['primary', 'primaryWash'],
  ['danger', 'surface'],
  ['accent', 'header'],
  ['textOnDark', 'hero'],
  ['inputBorder', 'surface'],
])('%s on %s has a contrast of 4.5:1', (foreground, background) => {
  expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
});
