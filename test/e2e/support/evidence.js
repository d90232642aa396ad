import { button, expect, field, radio, sheet } from './app';

export const markedPicture = (page) => page.getByRole('img', { name: /^Picture with/ });

/** The tiles of a grid: buttons or, while selecting, checkboxes. */
export const tiles = (scope, role = 'button') =>
  scope.getByRole(role, { name: /^(Photo|Video), / });

/** In Annotate: drags through `points`, in fractions of the picture, or taps if there is one. */
export async function touchPicture(page, points) {
  const { x, y, width, height } = await markedPicture(page).boundingBox();
  for (const [index, [across, down]] of points.entries()) {
    await page.mouse.move(x + across * width, y + down * height, { steps: index ? 4 : 1 });
    if (!index) await page.mouse.down();
  }
  await page.mouse.up();
}

/** In Annotate: draws one of the marks in test/support/marks.js as a user would. */
export async function drawMark(page, { kind, color, points, text }) {
  for (const choice of [kind, color]) await radio(page, new RegExp(`^${choice}$`, 'i')).click();
  await touchPicture(page, points);
  if (!text) return;
  await field(sheet(page), 'Text').fill(text);
  await button(sheet(page), 'Save').click();
}

/** In Annotate: writes the note and picks the `tag`, such as 'Before'. */
export async function writeNote(page, note, tag = 'None') {
  await button(page, /^Note and tag/).click();
  await radio(sheet(page), tag).click();
  await field(sheet(page), 'Note').fill(note);
  await button(sheet(page), 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** In a project's Evidence tab: selects everything, then presses `choice` under "Add to invoice". */
export async function addAllTo(page, choice = 'New invoice') {
  await button(page, 'Select').click();
  await expect(tiles(page, 'checkbox').first()).toBeVisible();
  for (const tile of await tiles(page, 'checkbox').all()) await tile.click();
  await button(page, 'Add to invoice').click();
  await button(sheet(page), choice).click();
}
