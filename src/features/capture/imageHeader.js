// Reads what an image is without decoding it. Decoders fill a cut-off file with gray and report
// nothing, so this also checks that the file reaches its end mark.

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const EXIF = 0xe1;
const ORIENTATION_TAG = 0x0112;

const isFrameHeader = (marker) => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);
const wordAt = (bytes, at) => String.fromCharCode(...bytes.subarray(at, at + 4));

/** Whether the EXIF block between `start` and `end` says that the picture lies on its side. */
function liesOnItsSide(view, start, end) {
  const little = view.getUint8(start) === 0x49;
  const directory = start + view.getUint32(start + 4, little);
  if (directory + 2 > end) return false;
  const last = Math.min(directory + 2 + view.getUint16(directory, little) * 12, end);
  for (let entry = directory + 2; entry + 12 <= last; entry += 12) {
    if (view.getUint16(entry, little) !== ORIENTATION_TAG) continue;
    return [5, 6, 7, 8].includes(view.getUint16(entry + 8, little));
  }
  return false;
}

function readJpeg(bytes, view) {
  let size = null;
  let sideways = false;
  let scanned = false;
  // Segments are stepped over whole, since an embedded thumbnail has an end mark of its own.
  for (let at = bytes.indexOf(0xff, 2); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const marker = view.getUint8(at + 1);
    if (marker === END_OF_IMAGE) {
      if (!size || !scanned) return null;
      return sideways ? { width: size.height, height: size.width } : size;
    }
    if (marker < 0xc0 || marker === 0xff || (marker >= 0xd0 && marker <= 0xd8)) continue;
    const end = at + 2 + view.getUint16(at + 2);
    if (isFrameHeader(marker)) {
      size ??= { width: view.getUint16(at + 7), height: view.getUint16(at + 5) };
    } else if (marker === EXIF && wordAt(bytes, at + 4) === 'Exif') {
      sideways ||= liesOnItsSide(view, at + 10, end);
    }
    scanned ||= marker === START_OF_SCAN;
    at = end - 1;
  }
  return null;
}

function readPng(bytes, view) {
  for (let at = 8; at + 12 <= bytes.length; at += 12 + view.getUint32(at)) {
    if (wordAt(bytes, at + 4) === 'IEND') {
      return { width: view.getUint32(16), height: view.getUint32(20) };
    }
  }
  return null;
}

function readWebp(bytes, view) {
  if (view.getUint32(4, true) + 8 > bytes.length) return null;
  const bits = (at, shift, count) => (view.getUint32(at, true) >>> shift) & (2 ** count - 1);
  const kind = wordAt(bytes, 12);
  if (kind === 'VP8X') return { width: bits(24, 0, 24) + 1, height: bits(26, 8, 24) + 1 };
  if (kind === 'VP8L') return { width: bits(21, 0, 14) + 1, height: bits(21, 14, 14) + 1 };
  return { width: bits(26, 0, 14), height: bits(26, 16, 14) };
}

const FORMATS = [
  { mime: 'image/jpeg', read: readJpeg, is: (bytes) => bytes[0] === 0xff && bytes[1] === 0xd8 },
  { mime: 'image/png', read: readPng, is: (bytes) => wordAt(bytes, 0) === '\x89PNG' },
  { mime: 'image/webp', read: readWebp, is: (bytes) => wordAt(bytes, 8) === 'WEBP' },
];

/** `{ mime, width, height }` of the upright picture, or `{ problem: 'unknown' | 'damaged' }`. */
export function readImageHeader(bytes) {
  const format = FORMATS.find(({ is }) => is(bytes));
  if (!format) return { problem: 'unknown' };
  try {
    const size = format.read(bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.length));
    return size?.width && size.height ? { mime: format.mime, ...size } : { problem: 'damaged' };
  } catch (error) {
    // The file ends in the middle of a field.
    if (error.name === 'RangeError') return { problem: 'damaged' };
    throw error;
  }
}
