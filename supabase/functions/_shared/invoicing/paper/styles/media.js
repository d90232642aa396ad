import { MUTED } from '../colors.js';
import { PREVIEW_GUTTER } from '../sizes.js';

const RUNNING_TITLE_LENGTH = 70;

/** Any text as a CSS string. Every character is escaped, so that none can end it. */
const cssString = (characters) =>
  `"${characters.map((character) => `\\${character.codePointAt(0).toString(16)} `).join('')}"`;

function runningTitle(title) {
  const characters = Array.from(title);
  return characters.length > RUNNING_TITLE_LENGTH
    ? [...characters.slice(0, RUNNING_TITLE_LENGTH), '…']
    : characters;
}

const IN_MARGIN = `color: ${MUTED}; font: 9px Roboto, Arial, sans-serif; white-space: nowrap;`;

export const pageRule = (sheet, title) => `
@page {
  size: ${sheet.name}; margin: ${sheet.margin}px;
  @bottom-left { content: ${cssString(runningTitle(title))}; ${IN_MARGIN} }
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); ${IN_MARGIN} }
}`;

/**
 * The same width in print and in a preview, so that lines break alike. WebKit scales a fixed width
 * to fit its page, which also gives its type the same size as Chromium's. On a paper of one
 * page, the sticky footer sinks to the bottom.
 */
export const sheetStyles = (sheet) => `
.sheet { box-sizing: content-box; width: ${sheet.innerWidth}px; min-height: ${sheet.safeHeight - 1}px; }
.closing:last-child { position: sticky; top: ${sheet.height}px; }
@media screen {
  .sheet {
    margin: ${PREVIEW_GUTTER}px auto; padding: ${sheet.margin}px;
    box-shadow: 0 2px 12px rgba(0, 0, 0, .18);
  }
}`;

/** On a phone the columns stack, and each table row becomes its text above its labeled figures. */
export const screenStyles = `
.sheet { max-width: 860px; margin: 0 auto; }
@media screen {
  body { background: #F2F2F7; }
  .sheet { margin: 24px auto; padding: 48px; border-radius: 16px; font-size: 15px; }
}
@media screen and (max-width: 700px) {
  .sheet { margin: 0; padding: 20px 16px; border-radius: 0; }
  .letterhead, .sums, .photo-row, .across-1 .photo { flex-direction: column; align-items: stretch; }
  .letterhead { font-size: 14px; }
  .brand { flex-wrap: wrap; }
  .logo img { max-width: min(15em, 100vw - 116px); }
  .title { max-width: none; text-align: left; }
  .parties .glance { flex-direction: column; width: 100%; min-width: 0; }
  .parties .headline { display: grid; text-align: left; }
  .amount { font-size: min(2.4em, 10vw); }
  .amount.long { font-size: min(1.8em, 7vw); }
  .photo-row .photo { width: 100%; }
  .totals { min-width: 0; max-width: none; }
  .picture { min-width: 100%; }
  .rows, .rows caption, .rows tbody { display: block; }
  .rows thead { display: none; }
  .rows tbody { border-top: 2px solid; }
  .rows tbody tr { display: flex; flex-wrap: wrap; gap: .2em 1.2em; padding: .7em .8em; border-bottom: 1px solid #D3D7DE; }
  .sheet .rows tbody tr td { min-width: 0; padding: 0; border: 0; background: none; text-align: left; }
  .rows td.wide { width: 100%; }
  .rows td:empty { display: none; }
  .rows td.figures::before { content: attr(data-title); display: block; color: ${MUTED}; font-size: .8em; font-weight: 400; }
  .sheet .rows tbody td.figures:last-child { margin-left: auto; font-weight: 700; text-align: right; }
}`;
