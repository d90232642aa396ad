// Labels break into the same lines on every screen and page, so widths are estimated here, in ems
// of a bold sans-serif, and never measured by whatever draws them.
const WIDTHS = [
  [/[\u0300-\u036f]|\u200d|\ufe0f/, 0],
  [/[ iIjl.,:;'’!|]/, 0.28],
  [/[frt1()/-]/, 0.41],
  [/[mwMW@%]/, 0.95],
  [/[a-z]/, 0.6],
  [/[\u0020-\u1fff]/, 0.72],
];
const WIDEST = 1.15;

const widthOf = (letter) => WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? WIDEST;

export const textWidth = (text) =>
  Array.from(text).reduce((sum, letter) => sum + widthOf(letter), 0);

/** Joins `pieces` with `glue` into runs that are at most `room` wide. */
function pack(pieces, glue, room) {
  const runs = [];
  for (const piece of pieces) {
    const longer = runs.length && runs[runs.length - 1] + glue + piece;
    if (longer && textWidth(longer) <= room) runs[runs.length - 1] = longer;
    else runs.push(piece);
  }
  return runs;
}

/** Lines of at most `room` ems, broken between words where that is possible. */
export function wrapText(text, room) {
  const words = text.split(/\s+/).flatMap((word) => pack(Array.from(word), '', room));
  return pack(words, ' ', room);
}
