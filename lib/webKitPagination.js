// iOS prints with WebKit, which splits table rows across pages and does not repeat table headers.
// The HTML for iOS therefore includes a script that inserts explicit page breaks on load.
import { sheetOf } from '#invoicing/paper/sizes.js';

// A string rather than a function, because Hermes does not retain function source.
const buildPaginationScript = (pageHeight) => `
addEventListener('load', () => {
  const getRect = (element) => element.getBoundingClientRect();
  const firstBlock = document.querySelector('.sheet').firstElementChild;
  let pageTop = getRect(firstBlock).top;
  const overflowsPage = (element) => getRect(element).bottom - pageTop > ${pageHeight};

  function insertBreakBefore(element) {
    Object.assign(element.style, { breakBefore: 'page', marginTop: 0, position: 'static' });
    pageTop = getRect(element).top;
  }

  function moveRowsToNextPage(table, rows) {
    // Fixed column widths keep both tables aligned and the measured row heights valid.
    const headerCells = [...table.tHead.rows[0].cells];
    const widths = headerCells.map((cell) => getRect(cell).width);
    headerCells.forEach((cell, index) => (cell.style.width = widths[index] + 'px'));
    const nextTable = table.cloneNode();
    nextTable.append(table.tHead.cloneNode(true));
    nextTable.createTBody().append(...rows);
    table.after(nextTable);
    insertBreakBefore(nextTable);
  }

  for (let block = firstBlock; block; block = block.nextElementSibling) {
    const rows = [...block.querySelectorAll(':scope > tbody > tr')];
    if (overflowsPage(rows[0] ?? block) && !block.matches('.passage')) {
      // The footer moves together with the previous block, so that it is never alone on a page.
      const previous = block.previousElementSibling;
      const keepWithPrevious = block.matches('.closing') && previous.matches('.sums, .signatures');
      insertBreakBefore(keepWithPrevious ? previous : block);
    }
    const overflowIndex = rows.findIndex((row, index) => index > 0 && overflowsPage(row));
    if (overflowIndex > 0) moveRowsToNextPage(block, rows.slice(overflowIndex));
    // WebKit breaks long text between lines by itself.
    while (overflowsPage(block)) pageTop += ${pageHeight};
  }
});`;

/**
 * Returns `html` without its `@page` rule, since iOS takes size and margins as print options, and
 * with the pagination script. The script precedes the CSP meta tag, which blocks all later scripts.
 */
export const prepareForWebKit = ({ html, paper }) =>
  html
    .replace(/<style id="page-rule">[^<]*<\/style>/, '')
    .replace(
      '<title>',
      `<script>${buildPaginationScript(sheetOf(paper).safeHeight)}</script><title>`,
    );
