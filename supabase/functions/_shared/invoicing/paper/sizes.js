// Papers are laid out in CSS pixels, 96 to the inch.
const SIZES = {
  letter: { name: 'letter', width: 816, height: 1056 },
  a4: { name: 'A4', width: 793, height: 1122 },
};

const MARGIN = 48;

/** Android's WebView loads HTML as a base64 data URL, which Chromium limits to 20 MiB. */
export const MAX_HTML_BYTES = 15_000_000;

/** The room around the sheet in a preview. */
export const PREVIEW_GUTTER = 24;

/** The offset of the content from the top of a preview. */
export const PREVIEW_INSET = PREVIEW_GUTTER + MARGIN;

/** A sheet of 'letter' or 'a4', with its `margin`, its printable part and its preview's width. */
export function sheetOf(paper) {
  const size = paper === 'a4' ? SIZES.a4 : SIZES.letter;
  return {
    ...size,
    margin: MARGIN,
    innerWidth: size.width - 2 * MARGIN,
    // Print engines round differently, and an overflow of 1 px would add a blank page.
    safeHeight: size.height - 2 * MARGIN - 4,
    previewWidth: size.width + 2 * PREVIEW_GUTTER,
  };
}

const LETTER_REGIONS = /-(US|CA|MX|PR|PH|CL|CO|CR|DO|GT|PA|SV|VE)\b/;

export const usualPaper = (locale) =>
  locale === 'en' || LETTER_REGIONS.test(locale) ? 'letter' : 'a4';
