import {darkColors, lightColors, tones} from './colors';

const BACKGROUNDS = ['gradientStart', 'gradientEnd', 'surface', 'surfaceTint'];

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'error'].flatMap(foreground =>
    BACKGROUNDS.map(background => [foreground, background]),
  ),
  ...Object.values(tones).map(tone => [tone.foreground, tone.background]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onPrimary', 'text'],
  ['text', 'tabBar'],
  ['text', 'segmentTrack'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (...names) => {
    const luminances = names.map(name => getLuminance(colors[name]) + 0.05);

    const contrast = Math.max(...luminances) / Math.min(...luminances);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});
