// Reads a logo from its pixels: `{ bytes, width, height }`, four bytes each, alpha not premultiplied.
import { colord } from 'colord';

const CLEAR_BELOW = 24;
const SOLID_FROM = 128;
// Leaves room for the speckle of a JPEG and the gray of a scan.
const PAPER_FROM = 238;
const PALE_FROM = 215;

const alphaAt = (bytes, pixel) => bytes[pixel * 4 + 3];

const isPaper = (bytes, pixel) =>
  Math.min(bytes[pixel * 4], bytes[pixel * 4 + 1], bytes[pixel * 4 + 2]) >= PAPER_FROM;

const isPale = (bytes, pixel) =>
  0.3 * bytes[pixel * 4] + 0.59 * bytes[pixel * 4 + 1] + 0.11 * bytes[pixel * 4 + 2] >= PALE_FROM;

/** Whether the ground is transparent. A screenshot's rounded corners alone do not make it so. */
export function isCutOut({ bytes, width, height }) {
  let clear = 0;
  for (let pixel = 0; pixel < width * height; pixel += 1) {
    if (alphaAt(bytes, pixel) < SOLID_FROM) clear += 1;
  }
  return clear > width * height * 0.02;
}

/** The box around all that is not blank ground, as `{ left, top, right, bottom }`; null if all is. */
export function inkBounds(pixels) {
  const { bytes, width, height } = pixels;
  const whiteIsInk = isCutOut(pixels);
  const box = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = 0, pixel = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1, pixel += 1) {
      if (alphaAt(bytes, pixel) < CLEAR_BELOW || (!whiteIsInk && isPaper(bytes, pixel))) continue;
      if (x < box.left) box.left = x;
      if (x >= box.right) box.right = x + 1;
      if (y < box.top) box.top = y;
      box.bottom = y + 1;
    }
  }
  return box.right ? box : null;
}

/**
 * 'light' if a real part of the logo would vanish on white paper, and otherwise 'dark'. Only its
 * outline counts: white letters inside a blue shield show well enough, and free-standing ones do not.
 */
export function toneOf({ bytes, width, height }) {
  const isGround = (pixel) => alphaAt(bytes, pixel) < SOLID_FROM;
  let outline = 0;
  let pale = 0;
  for (let pixel = 0; pixel < width * height; pixel += 1) {
    if (isGround(pixel) || ![-width, -1, 1, width].some((step) => isGround(pixel + step))) continue;
    outline += 1;
    if (isPale(bytes, pixel)) pale += 1;
  }
  return pale > outline * 0.2 ? 'light' : 'dark';
}

const SAME_COLOR_WITHIN = 70;
const distance = (a, b) => Math.hypot(a.r - b.r, a.g - b.g, a.b - b.b);
const isGray = ({ r, g, b }) => Math.max(r, g, b) - Math.min(r, g, b) < 30;

function colorCounts({ bytes, width, height }) {
  const counts = new Map();
  for (let pixel = 0; pixel < width * height; pixel += 1) {
    if (alphaAt(bytes, pixel) < SOLID_FROM || isPaper(bytes, pixel)) continue;
    const rgb = (bytes[pixel * 4] << 16) | (bytes[pixel * 4 + 1] << 8) | bytes[pixel * 4 + 2];
    counts.set(rgb, (counts.get(rgb) ?? 0) + 1);
  }
  return Array.from(counts, ([rgb, count]) => ({
    r: rgb >> 16,
    g: (rgb >> 8) & 255,
    b: rgb & 255,
    count,
  }));
}

/** Up to four of the logo's own colors as hex, by how much of it they cover, grays last. */
export function colorsOf(pixels) {
  const groups = [];
  let total = 0;
  // The commonest shade names its group, so a flat logo gives its exact brand color.
  for (const color of colorCounts(pixels).sort((a, b) => b.count - a.count)) {
    total += color.count;
    const group = groups.find((each) => distance(each, color) < SAME_COLOR_WITHIN);
    if (group) group.count += color.count;
    else groups.push(color);
  }
  return groups
    .filter((group) => group.count > total * 0.05 && !(isGray(group) && group.g > 150))
    .sort((a, b) => isGray(a) - isGray(b) || b.count - a.count)
    .slice(0, 4)
    .map(({ r, g, b }) => colord({ r, g, b }).toHex().toUpperCase());
}

/** A first choice of colors from a logo's: the darker of its two main ones leads. */
export function pairFrom(colors) {
  const [primaryColor, accentColor = primaryColor] = colors
    .slice(0, 2)
    .sort((a, b) => colord(a).brightness() - colord(b).brightness());
  return primaryColor ? { primaryColor, accentColor } : {};
}
