// axe cannot judge text over a gradient, so these pairs are checked here.
import {colors, gradients, tones} from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function computeLuminance(hexColor: string) {
  return CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
    const value =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearValue;
  }, 0);
}

function computeContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(color => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const PAGE_TEXT_COLORS = [
  colors.text,
  colors.textSecondary,
  colors.accentText,
  colors.danger,
];

it.each([
  ...Object.values(tones),
  ...PAGE_TEXT_COLORS.flatMap(text =>
    gradients.page.map(({color}) => ({text, fill: color})),
  ),
  ...Object.values(gradients.accent).map(fill => ({
    text: colors.textOnAccentSecondary,
    fill,
  })),
  ...[gradients.accent.start, colors.pass, colors.fail].map(fill => ({
    text: colors.textOnAccent,
    fill,
  })),
])('gives $text on $fill a contrast of 4.5:1', ({text, fill}) => {
  expect(computeContrast(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
