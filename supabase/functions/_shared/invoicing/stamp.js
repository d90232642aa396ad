// The words of a stamp. They are the same in every locale and time zone, so that a caption always
// matches what is burned into the picture.

const twoDigits = (value) => String(value).padStart(2, '0');

/** The local time where the shot was taken: `2027-01-07 14:32:05 UTC-06:00`. */
export function stampTime({ capturedAt, utcOffsetMinutes }) {
  const local = new Date(Date.parse(capturedAt) + utcOffsetMinutes * 60_000).toISOString();
  const minutes = Math.abs(utcOffsetMinutes);
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const offset = `${sign}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
  return `${local.slice(0, 10)} ${local.slice(11, 19)} UTC${offset}`;
}

/** `41.878100, -87.629800 ±5 m`, `Location unavailable`, or null when none was sought. */
export function stampPlace({ locationState, lat, lng, accuracyM }) {
  if (locationState === 'unavailable') return 'Location unavailable';
  if (locationState !== 'located') return null;
  const accuracy = accuracyM > 0 ? ` ±${Math.ceil(accuracyM)} m` : '';
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}${accuracy}`;
}

/** The first characters of the original's SHA-256; null until the shot is sealed. */
export const shortHash = ({ sha256 }) => sha256?.slice(0, 12) ?? null;

/** The stamp's lines for an `evidence` row: time, then place if any, then hash. */
export function stampLines(evidence) {
  const time = stampTime(evidence);
  const hash = shortHash(evidence);
  return [
    evidence.source === 'import' ? `Imported ${time}` : time,
    stampPlace(evidence),
    hash && `SHA-256 ${hash}`,
  ].filter(Boolean);
}
