import { COLORS_BY_SCHEME, TONES, type ColorName } from './colors';

type ColorPair = [foreground: ColorName, background: ColorName];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS: ColorPair[] = [
  ['onPrimary', 'primary'],
  ...combineColors(
    ['onSurface', 'onSurfaceVariant', 'success', 'warning', 'error'],
    ['background', 'surface', 'surfaceVariant'],
  ),
  ...Object.values(TONES).flatMap((tone) =>
    combineColors([tone.foreground, 'onSurface'], [tone.background]),
  ),
];

const GRAPHIC_PAIRS: ColorPair[] = [
  ['water', 'waterContainer'],
  ...combineColors(
    ['calories', 'protein', 'carbs', 'fat', 'water', 'weightTrend'],
    ['surface', 'surfaceVariant'],
  ),
];

/** Relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(COLORS_BY_SCHEME))('%s scheme', (_, colors) => {
  function calculateContrast(...pair: ColorPair) {
    const luminances = pair.map((name) => calculateLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances);
  }

  test.each(TEXT_PAIRS)('text color %s on %s has a contrast of 4.5', (foreground, background) => {
    expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)('data color %s on %s has a contrast of 3', (foreground, background) => {
    expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(3);
  });
});
