import { mkdirSync } from 'node:fs';
import { scratchFolder } from '../../support/scratch';

/** What the simulated phone keeps between launches of the app. */
export const phone = { folder: null, keychain: new Map(), link: null };

export function wipePhone() {
  phone.folder = scratchFolder();
  phone.freeBytes = 2 ** 33;
  phone.keychain.clear();
  phone.link = null;
  for (const name of ['documents', 'cache']) mkdirSync(`${phone.folder}/${name}`);
}
