import { COLORS_BY_TONE } from '../components/tones.js';
import { GRADIENTS, PALETTES } from './colors.js';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const BACKGROUNDS_BY_TEXT_TOKEN = {
  text: ['background', 'surface', 'tint', 'fill', 'heroStart', 'heroEnd'],
  textMuted: ['background', 'surface', 'tint', 'fill', 'heroStart', 'heroEnd'],
  accent: ['background', 'surface', 'tint', 'fill'],
  danger: ['background', 'surface'],
  success: ['background', 'surface'],
  warning: ['background', 'surface'],
  onAccent: ['accent'],
  onDanger: ['danger'],
  onMedia: ['mediaBackground'],
  surface: ['text'],
};
const TEXT_PAIRS = [
  ...Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(([token, backgrounds]) =>
    backgrounds.map((background) => [token, background]),
  ),
  // A Notice draws its action label in the tone's icon colour.
  ...Object.values(COLORS_BY_TONE).flatMap(({ text, icon, background }) => [
    [text, background],
    [icon, background],
  ]),
];

// WCAG 2's relative luminance of a '#rrggbb' colour.
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexDigits) => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the reference ratios', () => {
  expect(computeContrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(computeContrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each([
  ['member', 'light'],
  ['member', 'dark'],
  ['moderator', 'light'],
  ['moderator', 'dark'],
])('the %s palette in %s mode', (paletteName, colorScheme) => {
  const colors = PALETTES[paletteName][colorScheme];

  test('gives text a contrast of 4.5:1 on each of its backgrounds', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) => computeContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  });

  test('gives text a contrast of 4.5:1 on every gradient', () => {
    const contrasts = GRADIENTS.flat().map((color) => computeContrast(colors.onGradient, color));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test("gives an input's border a contrast of 3:1", () => {
    expect(computeContrast(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
