// A signature is drawn as strokes: each a list of [x, y] points, in pixels of a pad of any size.
export const SIGNATURE = { ink: '#14213D', penWidth: 2.5, maxPoints: 5000, maxReach: 4000 };

// A tap or a slip of the glove is not a signature.
const SMALLEST_SPAN = 12;
const MARGIN = 4;

const tenths = (value) => Math.round(value * 10) / 10;

const isPoint = (point) =>
  Array.isArray(point) && point.length === 2 && point.every(Number.isFinite);

/** One stroke as SVG path data, curved through the midpoints of its points. */
export function strokePath(points) {
  const curves = points.map(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x + 0.2, y];
    return `Q${[x, y, (x + nextX) / 2, (y + nextY) / 2].map(tenths).join(' ')}`;
  });
  return `M${points[0].map(tenths).join(' ')}${curves.join('')}`;
}

function extentOf(values) {
  const start = Math.min(...values);
  return { start, span: Math.max(...values) - start };
}

/**
 * Turns strokes from any source into an SVG file cropped to the ink. Only numbers reach the file.
 * Returns `{ svg, width, height }`, or `{ error }`, a sentence for whoever signed.
 */
export function signatureSvg(strokes) {
  const points = Array.isArray(strokes) && strokes.every(Array.isArray) && strokes.flat();
  if (!points || !points.every(isPoint)) {
    return { error: 'The signature could not be read. Clear it and sign again.' };
  }
  const outOfReach = (point) => point.some((value) => Math.abs(value) > SIGNATURE.maxReach);
  if (points.length > SIGNATURE.maxPoints || points.some(outOfReach)) {
    return { error: 'The signature is too large. Clear it and sign again.' };
  }

  const across = extentOf(points.map(([x]) => x));
  const down = extentOf(points.map(([, y]) => y));
  if (Math.max(across.span, down.span) < SMALLEST_SPAN) return { error: 'Sign in the box first.' };

  const width = Math.ceil(across.span) + 2 * MARGIN;
  const height = Math.ceil(down.span) + 2 * MARGIN;
  const path = strokes
    .filter((stroke) => stroke.length)
    .map((stroke) => stroke.map(([x, y]) => [x - across.start + MARGIN, y - down.start + MARGIN]))
    .map(strokePath)
    .join('');
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">` +
    `<path d="${path}" fill="none" stroke="${SIGNATURE.ink}" stroke-width="${SIGNATURE.penWidth}" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return { svg, width, height };
}
