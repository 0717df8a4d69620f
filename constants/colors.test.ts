import { THEME_COLORS, TONE_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_ON_BACKGROUND = [
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) => [
    [foreground, background] as const,
    [foreground, 'card'] as const,
    [foreground, 'background'] as const,
    ['text', background] as const,
  ]),
  ['onHeaderSecondary', 'headerGradientEnd'],
  ['onAccentFill', 'accentFill'],
  ['onFill', 'positiveFill'],
  ['onFill', 'negativeFill'],
  ['onInverse', 'inverse'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
] as const;

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(THEME_COLORS))('%s text colours meet WCAG AA', (_scheme, colors) => {
  const failingPairs = TEXT_ON_BACKGROUND.filter(
    ([text, background]) => getContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
