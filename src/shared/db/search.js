import { normalizeInput } from '#invoicing/input.js';

const PLAIN = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss' };
// Matches the prefix of "inv0004", which is stored as "inv-0004".
const UNHYPHENATED_PREFIX = /\b(inv|est)#?(?=\d)/g;
const EDGE_PUNCTUATION = /^[#("“]+|[.,;:)"”]+$/g;

/** Lower case without accents or apostrophes, because SQLite's own matching folds ASCII only. */
export const foldText = (text) =>
  normalizeInput(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase()
    .replace(/[łøđß]/g, (letter) => PLAIN[letter]);

/**
 * Returns a condition that holds when every word of `typed` is in `column` or in the `searchText` of
 * a referenced row. `references` maps each foreign key column to its table.
 */
export function searchCondition(typed, column, references = {}) {
  const words = foldText(typed ?? '')
    .replace(UNHYPHENATED_PREFIX, '$1 ')
    .split(/\s+/)
    .map((word) => word.replace(EDGE_PUNCTUATION, ''))
    .filter(Boolean)
    .slice(0, 12);
  // A subquery scans the referenced table once, where a join would do a lookup for every row.
  const alternatives = [
    `instr(${column}, ?)`,
    ...Object.entries(references).map(
      ([key, table]) => `+${key} in (select id from {${table}} where instr(searchText, ?))`,
    ),
  ];
  return {
    sql: words.map(() => `(${alternatives.join(' or ')})`).join(' and ') || '1',
    params: words.flatMap((word) => alternatives.map(() => word)),
  };
}
