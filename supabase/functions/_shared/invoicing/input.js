// Soft hyphen, zero-width and bidirectional formatting characters, which pasted text often has.
const FORMAT_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e\uffe0-\uffe6]/g;
// In both ranges, the low four bits of a code point are the digit's value.
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/**
 * Returns `text` trimmed, without formatting characters, and with full-width characters, digits and
 * dashes in their ASCII form. For numbers, codes and addresses; free text is stored as typed.
 */
export const normalizeInput = (text) =>
  text
    .replace(FORMAT_CHARACTERS, '')
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(ARABIC_INDIC_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replace(DASHES, '-')
    .trim();
