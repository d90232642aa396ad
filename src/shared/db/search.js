const PLAIN = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss' };
// Matches the prefix of "inv0004", which is stored as "inv-0004".
const UNHYPHENATED_PREFIX = /\b(inv|est)#?(?=\d)/g;
const EDGE_PUNCTUATION = /^[#("“]+|[.,;:)"”]+$/g;

/** Lower case without accents or apostrophes, because SQLite's own matching folds ASCII only. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase()
    .replace(/[łøđß]/g, (letter) => PLAIN[letter]);

/** A condition that holds when every typed word is found in one of the `searchText` columns. */
export function searchCondition(typed, ...columns) {
  const words = foldText(typed ?? '')
    .replace(UNHYPHENATED_PREFIX, '$1 ')
    .split(/\s+/)
    .map((word) => word.replace(EDGE_PUNCTUATION, ''))
    .filter(Boolean)
    .slice(0, 12);
  const anyColumn = `(${columns.map((column) => `instr(${column}, ?)`).join(' or ')})`;
  return {
    sql: words.map(() => anyColumn).join(' and ') || '1',
    params: words.flatMap((word) => columns.map(() => word)),
  };
}
