import { markup, trusted } from '../html.js';
import { paletteOf } from './colors.js';
import { sheetOf } from './sizes.js';
import { baseStyles } from './styles/base.js';
import { pageRule, screenStyles, sheetStyles } from './styles/media.js';
import { templateOf } from './templates.js';

// A paper is whole in itself: it runs no script and fetches nothing.
const SEALED = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const forPrint = (sheet, title) => markup`
  <meta http-equiv="Content-Security-Policy" content="${SEALED}">
  <meta name="viewport" content="width=${sheet.previewWidth}">
  <meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
  <style>${trusted(sheetStyles(sheet))}</style>
  <style id="page-rule">${trusted(pageRule(sheet, title))}</style>`;

const forScreen = markup`
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <style>${trusted(screenStyles)}</style>`;

/**
 * A whole HTML page, as a string, in the look's template and colors. `body` is a list of parts (see
 * parts.js) or other `markup`; the look's footer follows it, then any `appendix`. The `medium`
 * 'print' lays it out on the look's sheet, and 'screen' fits any window from 320 px up. `head` is
 * further markup for the head, such as styles; `after` follows the sheet.
 */
export function paperPage({ look, title, body, appendix, medium = 'print', head, after }) {
  const palette = paletteOf(look);
  return String(markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>${title}</title>
  <style>${trusted(baseStyles(palette) + templateOf(look).styles(palette))}</style>
  ${medium === 'print' ? forPrint(sheetOf(look.paper), title) : forScreen}
  ${head}
</head>
<body>
  <main class="sheet">
    ${body}
    ${look.footer ? markup`<footer class="closing typed">${look.footer}</footer>` : null}
    ${appendix}
  </main>
  ${after}
</body>
</html>`);
}

/** `{ html, name, paper }`, as `sharePdf` and `HtmlPage` take it. The title names the file. */
export const paperOf = (page) => ({
  html: paperPage(page),
  name: page.title,
  paper: page.look.paper,
});
