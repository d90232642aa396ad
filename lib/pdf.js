import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { MAX_HTML_BYTES, sheetOf } from '#invoicing/paper/sizes.js';
import { t } from '../src/i18n';
import { Refusal } from './errors';
import { shareAs } from './shareSheet';
import { prepareForWebKit } from './webKitPagination';

const toPoints = (pixels) => Math.round(pixels * 0.75);

/** Makes a PDF of `html` on 'letter' or 'a4' paper and opens the share sheet. `name` has no extension. */
export async function sharePdf({ html, name, paper }) {
  // expo-print reports no error when Android's WebView rejects oversized HTML.
  if (new TextEncoder().encode(html).byteLength > MAX_HTML_BYTES) {
    throw new Refusal(t('branding.pdfTooLarge'));
  }
  const sheet = sheetOf(paper);
  const margin = toPoints(sheet.margin);
  const { uri } = await printToFileAsync({
    html: Platform.OS === 'ios' ? prepareForWebKit({ html, paper }) : html,
    width: toPoints(sheet.width),
    height: toPoints(sheet.height),
    // iOS only. Android reads the margins from the `@page` rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    textZoom: 100,
  });
  await shareAs({ name: `${name}.pdf`, mime: 'application/pdf' }, (file) =>
    new File(uri).move(file, { overwrite: true }),
  );
}
