import { getTileColors, parseHexChannels } from './colorMath';
import { colors, universeColors, type ColorName } from './colors';

// Relative luminance and contrast ratio as defined by WCAG 2.2.
function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = parseHexChannels(color)
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors: ColorName[] = ['text', 'textMuted', 'primary', 'success', 'warning', 'error'];
const groundColors: ColorName[] = ['background', 'surface', 'surfaceRaised', 'fill'];
const textPairs: [ColorName, ColorName][] = [
  ...textColors.flatMap((text) =>
    groundColors.map((ground): [ColorName, ColorName] => [text, ground]),
  ),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onBrand', 'brand'],
  ['onBrandMuted', 'brand'],
  ['primary', 'primaryContainer'],
  ['success', 'successContainer'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
];

describe.each(['light', 'dark'] as const)('%s scheme', (colorScheme) => {
  const palette = colors[colorScheme];

  test.each(textPairs)('%s text on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('a field border has a contrast of 3 with the field', () => {
    expect(getContrastRatio(palette.fieldBorder, palette.surface)).toBeGreaterThanOrEqual(3);
  });

  test.each(Object.entries(universeColors))('the %s icon has a contrast of 3', (_, color) => {
    const { foreground, background } = getTileColors(color, colorScheme);

    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(3);
  });
});
