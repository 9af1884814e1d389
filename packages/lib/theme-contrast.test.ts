import { themeColors } from '@/theme.config';

const TEXT_AND_BACKGROUND_TOKENS = [
  ...['foreground', 'muted', 'primary', 'success', 'warning', 'danger'].flatMap((text) =>
    ['background', 'surface', 'track'].map((background) => [text, background]),
  ),
  ['muted', 'primary-tint'],
  ['primary', 'primary-tint'],
  ['primary', 'raised'],
  ['success', 'success-tint'],
  ['warning', 'warning-tint'],
  ['danger', 'danger-tint'],
  ['on-primary', 'primary'],
  ['on-terminal', 'terminal'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(themeColors))('the %s theme', (_scheme, colors) => {
  it.each(TEXT_AND_BACKGROUND_TOKENS)('has AA contrast for %s on %s', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
