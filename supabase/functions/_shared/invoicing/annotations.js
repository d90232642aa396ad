// The one description of marks, which the editor, the viewer, shared copies, the PDF and the portal
// all draw from. A mark is `{ kind, color, points, text }`, and each point is `[x, y]` in fractions
// of the upright picture:
//
//   arrow   its tail, then its tip
//   box     two opposite corners
//   text    the middle of its label, which says `text`
import { markup } from './html.js';
import { textWidth, wrapText } from './labelText.js';
import { LIMITS } from './limits.js';

/** Each color has an edge of the opposite lightness, so it shows on white siding and black shingle. */
export const MARK_COLORS = {
  red: { fill: '#E60000', edge: '#FFFFFF' },
  yellow: { fill: '#FFD600', edge: '#000000' },
  blue: { fill: '#0050FF', edge: '#FFFFFF' },
  white: { fill: '#FFFFFF', edge: '#000000' },
};

const POINT_COUNTS = { arrow: 2, box: 2, text: 1 };

// In hundredths of the picture's mean side, so a mark has the same weight at every size.
const SIZE = { line: 1.1, edge: 0.3, head: 5.2, type: 4.2, padding: 1.5 };
const LINE_HEIGHT = 1.25;

const unitOf = (width, height) => Math.sqrt(width * height) / 100;
const round = (value) => Math.round(value * 100) / 100;
const isPoint = (point) =>
  Array.isArray(point) && point.length === 2 && point.every(Number.isFinite);

const isMark = (mark) =>
  Array.isArray(mark?.points) &&
  mark.points.length === POINT_COUNTS[mark.kind] &&
  mark.points.every(isPoint) &&
  Object.keys(MARK_COLORS).includes(mark.color) &&
  (mark.kind !== 'text' || typeof mark.text === 'string');

/** The marks that can be drawn. They come from other devices, and one bad mark must not stop a PDF. */
export const drawableMarks = (annotations) => (annotations ?? []).filter(isMark);

export const pointsIn = ({ points }, width, height) =>
  points.map(([x, y]) => [x * width, y * height]);

/** A text mark's plate as `{ x, y, width, height, lines, fontSize }`, kept inside the picture. */
export function labelFrame(mark, width, height, unit = unitOf(width, height)) {
  const fontSize = SIZE.type * unit;
  const padding = SIZE.padding * unit;
  const text = Array.from(mark.text).slice(0, LIMITS.name).join('');
  const lines = wrapText(text, Math.min(16, Math.floor((width * 0.83) / fontSize)));
  const plate = {
    width: Math.max(0, ...lines.map(textWidth)) * fontSize + 2 * padding,
    height: lines.length * LINE_HEIGHT * fontSize + padding,
  };
  if (plate.width > width || plate.height > height) {
    return labelFrame(mark, width, height, unit * 0.8);
  }

  const [[x, y]] = pointsIn(mark, width, height);
  const inside = (middle, size, room) => Math.max(0, Math.min(middle - size / 2, room - size));
  return {
    ...plate,
    x: inside(x, plate.width, width),
    y: inside(y, plate.height, height),
    lines,
    fontSize,
  };
}

const polygon = (corners) => `M${corners.map((corner) => corner.map(round).join(' ')).join('L')}Z`;

const rectangle = ([left, top], [right, bottom]) =>
  polygon([
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ]);

function arrow([tailX, tailY], [tipX, tipY], unit) {
  const angle = Math.atan2(tipY - tailY, tipX - tailX);
  const head = Math.min(SIZE.head * unit, Math.hypot(tipX - tailX, tipY - tailY) * 0.6);
  const back = (turn, length) => [
    tipX - length * Math.cos(angle + turn),
    tipY - length * Math.sin(angle + turn),
  ];
  return (
    polygon([[tailX, tailY], back(0, head / 2)]) +
    polygon([[tipX, tipY], back(0.42, head), back(-0.42, head)])
  );
}

/**
 * What to draw for one mark on a picture of this size: `paths` of `{ d, fill, stroke, strokeWidth }`
 * with round joins, then bold `texts` of `{ text, x, y, fontSize, fill }`, each centered on `x`.
 */
export function shapesOf(mark, width, height) {
  const unit = unitOf(width, height);
  const { fill, edge } = MARK_COLORS[mark.color];
  const edged = (d, inner, line) => [
    { d, fill: 'none', stroke: edge, strokeWidth: round((line + 2 * SIZE.edge) * unit) },
    { d, fill: inner, stroke: fill, strokeWidth: round(line * unit) },
  ];
  const [from, to] = pointsIn(mark, width, height);
  if (mark.kind === 'arrow')
    return { paths: edged(arrow(from, to, unit), fill, SIZE.line), texts: [] };
  if (mark.kind === 'box')
    return { paths: edged(rectangle(from, to), 'none', SIZE.line), texts: [] };

  const { x, y, lines, fontSize, ...plate } = labelFrame(mark, width, height);
  // A thick line around a smaller rectangle rounds the plate's corners.
  const inset = (SIZE.line / 2 + SIZE.edge) * unit;
  const d = rectangle([x + inset, y + inset], [x + plate.width - inset, y + plate.height - inset]);
  const baseline = (index) => (index - (lines.length - 1) / 2) * LINE_HEIGHT + 0.36;
  return {
    paths: edged(d, fill, SIZE.line),
    texts: lines.map((text, index) => ({
      text,
      x: round(x + plate.width / 2),
      y: round(y + plate.height / 2 + baseline(index) * fontSize),
      fontSize: round(fontSize),
      fill: edge,
    })),
  };
}

const pathSvg = ({ d, fill, stroke, strokeWidth }) =>
  markup`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;

const textSvg = ({ text, x, y, fontSize, fill }) =>
  markup`<text x="${x}" y="${y}" font-size="${fontSize}" fill="${fill}">${text}</text>`;

/**
 * `markup` of an SVG that covers its positioned parent, which must have the picture's shape. `width`
 * and `height` are the upright picture's, at any scale. With no marks it is empty.
 */
export function marksSvg(annotations, width, height) {
  const marks = drawableMarks(annotations);
  if (!marks.length || !(width > 0 && height > 0)) return markup``;
  const drawn = marks
    .map((mark) => shapesOf(mark, width, height))
    .map(({ paths, texts }) => [paths.map(pathSvg), texts.map(textSvg)]);
  return markup`<svg xmlns="http://www.w3.org/2000/svg" class="marks" viewBox="0 0 ${width} ${height}" style="position:absolute;left:0;top:0;width:100%;height:100%" stroke-linejoin="round" text-anchor="middle" font-family="Inter,Helvetica,Arial,sans-serif" font-weight="700">${drawn}</svg>`;
}
