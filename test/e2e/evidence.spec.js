import { readFile } from 'node:fs/promises';
import { ARROW, BOX, LABEL, markColorsAt } from '../support/marks';
import {
  button,
  expect,
  field,
  inspect,
  radio,
  sheet,
  startWorkspace,
  test,
  text,
} from './support/app';
import { finishCapture, takePhotos } from './support/capture';
import { fillDocument, saveDocument } from './support/documents';
import { drawMark, markedPicture, tiles, touchPicture, writeNote } from './support/evidence';
import { addProject } from './support/projects';

const toggle = (page, name) => page.getByRole('switch', { name });
const position = (page) => page.getByRole('heading', { name: /^\d+ of \d+$/ });
const viewed = (page) => page.getByRole('img', { name: /^(Photo|Video), / });

async function swipe(page, from, to, y = 300) {
  await page.mouse.move(from, y);
  await page.mouse.down();
  await page.mouse.move(to, y, { steps: 8 });
  await page.mouse.up();
}

async function downloaded(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('photos are marked, reviewed, sorted and attached @screens', async ({ page }) => {
  await startWorkspace(page);
  await addProject(page, 'Gutters');
  await button(page, 'Back').click();
  await addProject(page, 'Hail damage', { client: 'Dana Reyes' });
  await inspect(page, 'evidence-empty');
  await button(page, 'Take photos').click();
  await takePhotos(page, 4);
  await finishCapture(page);

  await test.step('marks are edited, and outlive paging and a reload', async () => {
    for (const mark of [ARROW, BOX, LABEL]) await drawMark(page, mark);
    await radio(page, 'Select').click();
    await touchPicture(page, [[0.9, 0.4]]);
    await button(page, 'Delete mark').click();
    await expect(markedPicture(page)).toHaveAccessibleName('Picture with 2 marks');
    for (const step of ['Undo', 'Undo', 'Redo']) await button(page, step).click();
    await touchPicture(page, LABEL.points);
    await button(page, 'Edit text').click();
    await field(page, 'Text').fill('Split cap, 14 in');
    await inspect(page, 'annotate-text');
    await button(page, 'Save').click();
    await writeNote(page, 'North ridge', 'Before');
    await touchPicture(page, [
      [0.25, 0.25],
      [0.25, 0.45],
    ]);
    await inspect(page, 'annotate');

    await button(page, 'Next').click();
    await expect(markedPicture(page)).toHaveAccessibleName('Picture with no marks');
    await page.reload();
    await expect(markedPicture(page)).toHaveAccessibleName('Picture with 3 marks');
    await button(page, 'Next').click();
    await drawMark(page, BOX);
    await button(page, 'Done').click();
    await button(page, /Hail damage/).click();
    await expect(button(page, /^Photo, .*1 mark$/)).toBeVisible();
    await inspect(page, 'evidence-grid');
  });

  await test.step('the viewer pages, zooms, checks and shares', async () => {
    await tiles(page).nth(2).click();
    await expect(position(page)).toHaveText('3 of 4');
    await expect(viewed(page)).toBeVisible();
    await swipe(page, 320, 60);
    await expect(viewed(page)).toContainText('Split cap, 14 in');
    await inspect(page, 'viewer');

    const { width } = await viewed(page).boundingBox();
    await button(page, 'Zoom').click();
    await expect.poll(async () => (await viewed(page).boundingBox()).width).toBeCloseTo(3 * width);
    const { x } = await viewed(page).boundingBox();
    await swipe(page, 80, 320);
    await expect.poll(async () => (await viewed(page).boundingBox()).x).toBeGreaterThan(x + 100);
    await expect(position(page)).toHaveText('4 of 4');

    await toggle(page, 'Marks').click();
    await toggle(page, 'Original').click();
    await expect(viewed(page)).not.toContainText('Split cap');
    const shared = await downloaded(page, () => button(page, 'Share').click());
    expect(shared.name).toMatch(/^Hail damage .*\.jpg$/);
    const spots = [
      [0.25, 0.25],
      [0.25, 0.45],
      [0.9, 0.4],
    ];
    expect(await markColorsAt(shared.bytes, spots)).toEqual([null, 'red', 'yellow']);

    await button(page, 'Details').click();
    await button(page, 'Check the original').click();
    await expect(sheet(page)).toContainText('The original is unchanged');
    await inspect(page, 'viewer-details');
    await button(page, 'Close').click();
    await button(page, 'More actions').click();
    await inspect(page, 'viewer-actions');
    await button(page, 'Note and tag').click();
    await expect(field(page, 'Note')).toHaveValue('North ridge');
    await inspect(page, 'evidence-note');
    await button(page, 'Cancel').click();

    await button(page, 'Previous').click();
    await expect(position(page)).toHaveText('3 of 4');
    await button(page, 'More actions').click();
    await button(page, 'Delete').click();
    await expect(sheet(page)).toContainText('Delete this evidence?');
    await button(sheet(page), 'Delete').click();
    await expect(position(page)).toHaveText('3 of 3');
    await button(page, 'Back').click();
  });

  await test.step('the grid tags, filters, moves and attaches', async () => {
    await tiles(page).first().click({ delay: 700 });
    await inspect(page, 'evidence-selecting');
    await button(page, 'Tag').click();
    await inspect(page, 'evidence-tag');
    await button(sheet(page), 'After').click();
    await radio(page, 'After').click();
    await expect(tiles(page)).toHaveCount(1);
    await button(page, 'Select').click();
    await button(page, /^Select all/).click();
    await button(page, 'Move').click();
    await inspect(page, 'evidence-move');
    await radio(sheet(page), 'Gutters').click();
    await expect(text(page, 'Nothing matches')).toBeVisible();
    await radio(page, 'All').click();
    await expect(tiles(page)).toHaveCount(2);

    await button(page, 'Select').click();
    await tiles(page, 'checkbox').last().click();
    await button(page, 'Add to invoice').click();
    await button(sheet(page), 'New invoice').click();
    await fillDocument(page);
    await button(page, 'Attach evidence').click();
    await expect(tiles(sheet(page), 'checkbox').last()).toBeChecked();
    await inspect(page, 'evidence-picker');
    await button(sheet(page), 'Done').click();
    await saveDocument(page);
    await expect(tiles(page)).toHaveCount(1);
    await button(page, 'Back').click();

    await button(page, 'Select').click();
    await tiles(page, 'checkbox').first().click();
    await button(page, 'Add to invoice').click();
    await expect(button(sheet(page), /INV-0001/)).toBeVisible();
    await inspect(page, 'evidence-attach');
    await button(sheet(page), /INV-0001/).click();
    await expect(button(page, 'Share PDF')).toBeVisible();
    await expect(tiles(page)).toHaveCount(2);
  });
});
