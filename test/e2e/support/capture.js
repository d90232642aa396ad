import { button, expect } from './app';

const counter = (page) => page.getByRole('status', { name: /^\d+ saved$/ });

export const expectSaved = (page, count) =>
  expect(counter(page)).toHaveAccessibleName(`${count} saved`);

/** On the Capture screen, with a project chosen: takes `count` photos. `finishCapture` leaves it. */
export async function takePhotos(page, count = 1) {
  await expect(button(page, /^Project: /)).toBeVisible();
  const [before = '0'] = await counter(page).allTextContents();
  for (let taken = 1; taken <= count; taken += 1) {
    await button(page, 'Take photo').click();
    await expectSaved(page, parseInt(before, 10) + taken);
  }
}

export const expectStamped = (page) =>
  expect(button(page, /, (stamping|not stamped)$/)).toHaveCount(0, { timeout: 120_000 });

/** Waits until every shot is stamped, then presses Done, which opens Annotate over the project. */
export async function finishCapture(page) {
  await expectStamped(page);
  await button(page, 'Done').click();
}
