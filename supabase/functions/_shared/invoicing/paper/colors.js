import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { normalizeInput } from '../input.js';

extend([a11y]);

export const WHITE = '#FFFFFF';
export const TEXT = '#16191F';
export const MUTED = '#4F5663';
export const PLAIN_COLORS = { primaryColor: '#1F2937', accentColor: '#1F2937' };

const MIN_CONTRAST = 4.5;
// A light logo often has a part in the brand's own color, which only a very dark ground sets off.
const PLATE_CONTRAST = 9;

const hexOf = (color) => color.toHex().toUpperCase();
const reads = (text, ground) => colord(text).contrast(ground) >= MIN_CONTRAST;

/** A hex color as people type it (`1a73e8`, `#1A73E8`, `#17e`) as `#RRGGBB`; null if it is not one. */
export function readColor(text) {
  const digits = normalizeInput(String(text ?? '')).match(
    /^\s*(?:#+|0x)?\s*([\da-f]{3}|[\da-f]{6})\s*;?\s*$/i,
  )?.[1];
  return digits ? hexOf(colord(`#${digits}`)) : null;
}

/** The color itself if it reads on `ground`, or else the nearest darker shade that does. */
function inkOf(color, ground) {
  let ink = color;
  for (let step = 1; !reads(ink, ground); step += 1) ink = hexOf(colord(color).darken(step / 100));
  return ink;
}

/** White if it reads on `fill`, and otherwise dark. */
export const textOn = (fill) => [WHITE, TEXT].find((text) => reads(text, fill)) ?? '#000000';

function shadesOf(fill) {
  const { h, s } = colord(fill).toHsl();
  const tint = hexOf(colord({ h, s: Math.min(s, 70), l: 95.5 }));
  const plate = colord(fill).contrast(WHITE) >= PLATE_CONTRAST ? fill : TEXT;
  return { fill, onFill: textOn(fill), tint, ink: inkOf(fill, tint), plate };
}

/**
 * A look's colors as `{ primary, accent }`, each `{ fill, onFill, tint, ink, plate }` and safe inside
 * CSS. `fill` is the color as picked and `onFill` the text on it. `ink` is the color as text, on
 * white or on its pale `tint`. Each pair keeps a contrast of 4.5:1. A light logo stands on `plate`.
 */
export const paletteOf = (look) => ({
  primary: shadesOf(readColor(look.primaryColor) ?? PLAIN_COLORS.primaryColor),
  accent: shadesOf(readColor(look.accentColor) ?? PLAIN_COLORS.accentColor),
});
