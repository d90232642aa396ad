// All of the app's Skia drawing. It takes `Skia` as an argument and imports nothing, so the same
// code runs on a phone's worklet runtime, in a web worker and in Node. Worklets are not hoisted:
// each function stands above its callers.

// Values of Skia's enums, whose module loads only inside React Native.
const FORMATS = { jpeg: 3, png: 4 };
const LINEAR_FILTER = 1;
const NEAREST_MIPMAP = 1;
const STROKE = 1;
const ROUND = 1;
const STRAIGHT_RGBA = { colorType: 4, alphaType: 3 };

// An opaque fill has the same contrast on any photo, and needs no alpha blending.
const PLATE = { fill: '#000000', stroke: '#FFFFFF8C' };

function roundedBox(x, y, width, height, radius) {
  'worklet';
  const corner = (dx, dy) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const across = width - 2 * radius;
  const down = height - 2 * radius;
  return [
    `M${x + radius} ${y}`,
    `h${across}${corner(1, 1)}v${down}${corner(-1, 1)}`,
    `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`,
  ].join('');
}

function textWidth(font, text, size) {
  'worklet';
  font.setSize(100);
  const advances = font.getGlyphWidths(font.getGlyphIDs(text));
  return (advances.reduce((sum, advance) => sum + advance, 0) * size) / 100;
}

/** White text on a dark plate with a light edge, bottom left, sized to the picture. */
function stampShapes(font, lines, width, height) {
  'worklet';
  // In units of the first line's font size.
  const scales = lines.map((_, at) => (at ? 0.84 : 1));
  const lengths = lines.map((text, at) => textWidth(font, text, scales[at]));
  const across = Math.max(...lengths) + 1.3;
  const down = scales.reduce((sum, scale) => sum + scale * 1.35, 0.8);
  const margin = 0.7;

  const unit = Math.min(
    Math.max(Math.sqrt(width * height) * 0.028, 12),
    width / (across + 2 * margin),
    (height * 0.5) / (down + margin),
  );
  const left = margin * unit;
  const top = height - (down + margin) * unit;
  const path = roundedBox(left, top, across * unit, down * unit, 0.4 * unit);

  let bottom = top + 0.4 * unit;
  const texts = lines.map((text, at) => {
    const size = scales[at] * unit;
    bottom += size * 1.35;
    return { text, size, x: left + 0.65 * unit, y: bottom - size * 0.31, fill: '#FFFFFF' };
  });
  return [{ path, ...PLATE, strokeWidth: unit * 0.04 }, ...texts];
}

function drawShape({ Skia, own, font }, canvas, shape) {
  'worklet';
  const paintOf = (color, strokeWidth) => {
    const paint = own(Skia.Paint());
    paint.setColor(Skia.Color(color));
    if (strokeWidth) {
      paint.setStyle(STROKE);
      paint.setStrokeWidth(strokeWidth);
      paint.setStrokeCap(ROUND);
      paint.setStrokeJoin(ROUND);
    }
    return paint;
  };
  const fill = shape.fill && paintOf(shape.fill);
  const stroke = shape.stroke && paintOf(shape.stroke, shape.strokeWidth);

  if (shape.path) {
    const path = own(Skia.Path.MakeFromSVGString(shape.path));
    for (const paint of [fill, stroke]) if (paint) canvas.drawPath(path, paint);
  } else {
    const { text, size, x, y, align } = shape;
    const left = align === 'center' ? x - textWidth(font, text, size) / 2 : x;
    font.setSize(size);
    for (const paint of [stroke, fill]) if (paint) canvas.drawText(text, left, y, paint, font);
  }
}

function painted({ Skia, own }, width, height, draw) {
  'worklet';
  const surface = Skia.Surface.Make(width, height);
  try {
    draw(surface.getCanvas());
    return own(surface.makeImageSnapshot());
  } finally {
    surface.dispose();
  }
}

function reduced(tools, image, maxSide) {
  'worklet';
  const scale = maxSide / Math.max(image.width(), image.height());
  if (scale >= 1) return image;
  const { Skia, own } = tools;
  const width = Math.max(Math.round(image.width() * scale), 1);
  const height = Math.max(Math.round(image.height() * scale), 1);
  return painted(tools, width, height, (canvas) => {
    // On phones drawImageRect ignores mipmaps, and shingles would shimmer.
    canvas.scale(width / image.width(), height / image.height());
    const paint = own(Skia.Paint());
    paint.setAntiAlias(false);
    canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, NEAREST_MIPMAP, paint);
  });
}

function composed(tools, job) {
  'worklet';
  const { Skia, own, font } = tools;
  const source = job.bytes && Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(job.bytes)));
  if (job.bytes && !source) return null;
  try {
    const area = job.crop ?? { width: source.width(), height: source.height() };
    const { x = 0, y = 0, width, height } = area;
    return painted(tools, width, height, (canvas) => {
      if (job.format !== 'png') canvas.clear(Skia.Color('#FFFFFF'));
      if (source) canvas.drawImage(source, -x, -y);
      const stamp = job.stamp ? stampShapes(font, job.stamp, width, height) : [];
      for (const shape of [...(job.shapes ?? []), ...stamp]) drawShape(tools, canvas, shape);
    });
  } finally {
    if (source) source.dispose();
  }
}

/**
 * Draws one picture and encodes copies of it, upright and without metadata. The job has:
 *
 *   bytes    the encoded source; without it, the picture is empty and as large as `crop`
 *   crop     the part to keep, `{ x, y, width, height }` in upright pixels
 *   shapes   in upright pixels: `{ path }` (SVG path data) or `{ text, x, y, size, align }` (`y`
 *            is the baseline), each with `fill`, or `stroke` and `strokeWidth`, or both
 *   stamp    the lines of a stamp
 *   format   'jpeg' (the default, on white) or 'png' (keeps transparency)
 *   copies   `{ maxSide, quality }` each, largest first; without `maxSide`, full size. With
 *            `raw: true` the copy's bytes are RGBA pixels
 *
 * Returns `{ width, height, copies: [{ bytes, width, height }] }`, or null if the source does not
 * decode.
 */
export function drawImage(Skia, fontBytes, job) {
  'worklet';
  const owned = [];
  const own = (object) => {
    owned.push(object);
    return object;
  };
  try {
    const fontData = own(Skia.Data.fromBytes(fontBytes));
    const font = own(Skia.Font(own(Skia.Typeface.MakeFreeTypeFaceFromData(fontData)), 100));
    font.setLinearMetrics(true);
    const tools = { Skia, own, font };

    const whole = composed(tools, job);
    if (!whole) return null;
    let image = whole;
    const copies = job.copies.map(({ maxSide = Infinity, quality = 85, raw }) => {
      image = reduced(tools, image, maxSide);
      const size = { width: image.width(), height: image.height() };
      const bytes = raw
        ? image.readPixels(0, 0, { ...size, ...STRAIGHT_RGBA })
        : image.encodeToBytes(FORMATS[job.format ?? 'jpeg'], quality);
      return { bytes, ...size };
    });
    return { width: whole.width(), height: whole.height(), copies };
  } finally {
    for (const object of owned.reverse()) object?.dispose();
  }
}
