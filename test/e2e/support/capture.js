import { button, expect } from './app';

export const shotsTaken = (page) => page.getByRole('button', { name: /^(Photo|Video) \d+/ });

/** On the Capture screen, with a project chosen: takes `count` photos. `finishCapture` leaves it. */
export async function takePhotos(page, count = 1) {
  await expect(button(page, 'Take photo')).toBeEnabled();
  const before = await shotsTaken(page).count();
  for (let taken = 1; taken <= count; taken += 1) {
    await button(page, 'Take photo').click();
    await expect(shotsTaken(page)).toHaveCount(before + taken);
  }
}

/** Waits until every shot is stamped, then presses Done, which opens Annotate. */
export async function finishCapture(page) {
  await expect(page.getByRole('button', { name: /, stamping$/ })).toHaveCount(0, {
    timeout: 120_000,
  });
  await button(page, 'Done').click();
}
