import { PALETTES } from './theme';

jest.mock('react-native', () => ({ Appearance: { getColorScheme: () => 'light' } }));

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const INKS = ['text', 'muted', 'accent', 'Recommended', 'Caution', 'Avoid'];
const PAIRS = [
  ...INKS.flatMap((ink) => [
    [ink, 'ground'],
    [ink, 'panel'],
  ]),
  ...INKS.slice(2).map((ink) => [ink, `${ink}Wash`]),
  ['muted', 'pressed'],
  ['onAccent', 'accent'],
];

describe.each(Object.entries(PALETTES))('the %s theme', (_, palette) => {
  test.each(PAIRS)('keeps %s readable on %s', (ink, ground) => {
    const [darker, lighter] = [luminance(palette[ink]), luminance(palette[ground])].sort((a, b) => a - b);
    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
  });
});
