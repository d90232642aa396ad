import { Refusal, malformed } from './refusal.js';

/**
 * Text from a request, trimmed and fit for Postgres; null if there is none. Past `max` characters
 * it refuses, with `field` as the hint.
 */
export function readText(value, field, max) {
  if (value === undefined || value === null) return null;
  if (typeof value !== 'string') throw malformed();
  const text = value.toWellFormed().replaceAll('\0', '').trim();
  if (Array.from(text).length > max) {
    throw new Refusal(400, `Use at most ${max.toLocaleString('en')} characters.`, field);
  }
  return text || null;
}
