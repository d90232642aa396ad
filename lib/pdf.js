import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { withoutPageRule } from '#invoicing/paper/page.js';
import { sheetOf } from '#invoicing/paper/sizes.js';
import { shareAs } from './shareSheet';

const points = (pixels) => Math.round(pixels * 0.75);

/** Makes a PDF of `html` on 'letter' or 'a4' paper and opens the share sheet. `name` has no extension. */
export async function sharePdf({ html, name, paper }) {
  const sheet = sheetOf(paper);
  const margin = points(sheet.margin);
  const { uri } = await printToFileAsync({
    // Android takes its margins from the page rule and iOS from `margins`, to which WebKit may add.
    html: Platform.OS === 'ios' ? withoutPageRule(html) : html,
    width: points(sheet.width),
    height: points(sheet.height),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    textZoom: 100,
  });
  await shareAs({ name: `${name}.pdf`, mime: 'application/pdf' }, (file) =>
    new File(uri).move(file, { overwrite: true }),
  );
}
