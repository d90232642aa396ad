// Here a `spot` is `[x, y]` in points on the screen, from the corner of a picture shown at `size`.
import { labelFrame, pointsIn } from '#invoicing/annotations.js';

/** How far from a mark a gloved finger may land and still mean it. */
const REACH = 28;

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);
const fraction = (value) => Math.round(clamp(value, 0, 1) * 10_000) / 10_000;

export const distance = ([x, y], [otherX, otherY]) => Math.hypot(x - otherX, y - otherY);

export const pointAt = ([x, y], { width, height }) => [fraction(x / width), fraction(y / height)];

function distanceToLine(spot, [x, y], [toX, toY]) {
  const [across, down] = [toX - x, toY - y];
  const along = ((spot[0] - x) * across + (spot[1] - y) * down) / (across ** 2 + down ** 2 || 1);
  return distance(spot, [x + across * clamp(along, 0, 1), y + down * clamp(along, 0, 1)]);
}

/** `{ x, y, width, height }` of what a mark covers on the screen. */
export function boundsOf(mark, { width, height }) {
  if (mark.kind === 'text') return labelFrame(mark, width, height);
  const [[x, y], [toX, toY]] = pointsIn(mark, width, height);
  return {
    x: Math.min(x, toX),
    y: Math.min(y, toY),
    width: Math.abs(toX - x),
    height: Math.abs(toY - y),
  };
}

function distanceToMark(spot, mark, size) {
  if (mark.kind === 'arrow')
    return distanceToLine(spot, ...pointsIn(mark, size.width, size.height));
  const { x, y, width, height } = boundsOf(mark, size);
  const outside = distance(spot, [clamp(spot[0], x, x + width), clamp(spot[1], y, y + height)]);
  if (outside || mark.kind === 'text') return outside;
  // The middle of a box counts, but gives way to any mark that is drawn there.
  return Math.min(REACH, spot[0] - x, x + width - spot[0], spot[1] - y, y + height - spot[1]);
}

/** The index of the least of `distances` within reach, the last on a tie; null if none is. */
function nearest(distances) {
  const least = Math.min(...distances);
  return least <= REACH ? distances.lastIndexOf(least) : null;
}

export const markAt = (spot, marks, size) =>
  nearest(marks.map((mark) => distanceToMark(spot, mark, size)));

/** Which of a mark's two ends is at `spot`. Nearer its middle none is, so a small mark still moves. */
export function handleAt(spot, mark, { width, height }) {
  if (mark.kind === 'text') return null;
  const [from, to] = pointsIn(mark, width, height);
  const middle = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
  const handle = nearest([from, to, middle].map((each) => distance(spot, each)));
  return handle === 2 ? null : handle;
}

/** The mark dragged by `[across, down]`: one end of it, or all of it as far as the picture allows. */
export function dragged(mark, handle, [across, down], size) {
  const spots = pointsIn(mark, size.width, size.height);
  const placed = (moved) => ({ ...mark, points: moved.map((spot) => pointAt(spot, size)) });
  if (handle !== null) {
    return placed(spots.map(([x, y], end) => (end === handle ? [x + across, y + down] : [x, y])));
  }
  const { x, y, width, height } = boundsOf(mark, size);
  const shiftX = clamp(across, -x, size.width - width - x);
  const shiftY = clamp(down, -y, size.height - height - y);
  const from = mark.kind === 'text' ? [[x + width / 2, y + height / 2]] : spots;
  return placed(from.map((spot) => [spot[0] + shiftX, spot[1] + shiftY]));
}
