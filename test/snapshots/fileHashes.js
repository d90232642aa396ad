import { localPathOf } from '../../src/shared/media/openFile';
import { sha256 } from '../support/device';

/** Asserts that `store` has `expectedCount` files and that each one's bytes match its SHA-256. */
export async function expectIntactFiles(store, expectedCount) {
  const files = await store.all('select * from {files}');
  expect(files).toHaveLength(expectedCount);
  for (const file of files) {
    const bytes = await store.files.read(await localPathOf(store, file));
    expect(await sha256(bytes)).toBe(file.sha256);
  }
}
