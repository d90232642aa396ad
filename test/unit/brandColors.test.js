import fc from 'fast-check';
import { MUTED, TEXT, WHITE, paletteOf, readColor } from '#invoicing/paper/colors.js';

// WCAG's formula, unrounded and apart from the library that the palette uses.
function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const anyColor = fc
  .noBias(fc.integer({ min: 0, max: 0xffffff }))
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

const textsAndGrounds = ({ fill, onFill, tint, ink, plate }) => [
  [onFill, fill],
  [ink, WHITE],
  [ink, tint],
  [TEXT, tint],
  [MUTED, tint],
  [WHITE, plate],
];

test('text on and in any two colors keeps a contrast of 4.5:1', () => {
  const examples = [
    ['#FFFFFF', '#000000'],
    ['#FFFF00', '#777777'],
    ['#767676', '#0000FF'],
  ];
  fc.assert(
    fc.property(anyColor, anyColor, (primaryColor, accentColor) => {
      const pairs = Object.values(paletteOf({ primaryColor, accentColor })).flatMap(
        textsAndGrounds,
      );
      expect(pairs.filter((pair) => !(contrast(...pair) >= 4.5))).toEqual([]);
    }),
    { seed: 6, numRuns: 2000, examples },
  );
});

test.each([
  ['1a73e8', '#1A73E8'],
  ['#1A73E8', '#1A73E8'],
  ['#17e', '#1177EE'],
  [' # 1a73e8; ', '#1A73E8'],
  ['＃１ａ７３ｅ８', '#1A73E8'],
])('%j is read as %s', (typed, color) => expect(readColor(typed)).toBe(color));

test.each(['', null, 'blue', '#1a73e', '#1a73e880', '#17e}body{display:none', '</style><b>'])(
  '%j is no color, and never reaches a style sheet',
  (typed) => {
    expect(readColor(typed)).toBeNull();
    expect(paletteOf({ primaryColor: typed, accentColor: typed })).toEqual(paletteOf({}));
  },
);
