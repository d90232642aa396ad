import sharp from 'sharp';
import { ARROW } from '../support/marks';
import { bearsStamp } from '../support/stamps';
import { button, expect, inspect, radio, sheet, test } from './support/app';
import {
  downloadFile,
  expectSaved,
  finishCapture,
  openCamera,
  readDetails,
  readStoredFile,
} from './support/capture';
import { fillDocument, saveDocument } from './support/documents';
import { addAllTo, drawMark, tiles, writeNote } from './support/evidence';
import { printedPdf } from './support/paper';
import { decodeFrame, measureAudioPeak } from './support/video';

const VIDEO_SIZE = { width: 1280, height: 720 };

test('a recorded, annotated video reaches an invoice stamped and with sound @video @screens', async ({
  page,
}) => {
  await test.step('record and annotate', async () => {
    await openCamera(page, 'professional');
    await radio(page, 'Video').click();
    await button(page, 'Start recording').click();
    await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
    await inspect(page, 'capture-recording');
    await button(page, 'Stop recording').click();
    await expectSaved(page, 1);
    await finishCapture(page);
    await drawMark(page, ARROW);
    await writeNote(page, 'Loose flashing');
    await button(page, 'Done').click();
  });

  await tiles(page).click();
  const { time, hash } = await readDetails(page);
  const expectedStamp = [time, `SHA-256 ${hash.slice(0, 12)}`];

  await test.step('the copy has the stamp and the audio', async () => {
    await button(page, 'Share').click();
    const stampedCopy = await downloadFile(button(sheet(page), 'Stamped video'));
    const frame = decodeFrame(stampedCopy);
    expect(await bearsStamp(frame, expectedStamp)).toBe(true);
    expect(await sharp(frame).metadata()).toMatchObject(VIDEO_SIZE);
    expect(measureAudioPeak(stampedCopy)).toBeGreaterThan(0.05);
  });

  await test.step('the original matches its hash and has no stamp', async () => {
    const original = await readStoredFile(page, hash);
    expect(await bearsStamp(decodeFrame(original), expectedStamp)).toBe(false);
  });

  await test.step('the invoice PDF shows a stamped frame', async () => {
    await page.goBack();
    await addAllTo(page, 'New invoice');
    await fillDocument(page);
    await saveDocument(page);
    const pdf = await printedPdf(page, () => button(page, 'Share PDF').click());
    expect(pdf.images).toMatchObject([VIDEO_SIZE]);
    expect(pdf.text).toContain('Loose flashing');
    const [, frameBase64] = pdf.html.match(/data:image\/jpeg;base64,([^"]+)/);
    expect(await bearsStamp(Buffer.from(frameBase64, 'base64'), expectedStamp)).toBe(true);
  });
});
