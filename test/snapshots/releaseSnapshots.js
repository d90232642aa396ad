import { cpSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { openStore } from '../../src/shared/db/store';
import { nodeDevice } from '../support/device';
import { scratchFolder } from '../support/scratch';

export const RELEASES_DIRECTORY = path.join(__dirname, 'releases');
export const MANIFEST_FILE = 'manifest.json';

/** Returns the `version`, `directory` and manifest fields of each snapshot in releases/. */
export function listSnapshots() {
  return readdirSync(RELEASES_DIRECTORY).map((version) => {
    const directory = path.join(RELEASES_DIRECTORY, version);
    const manifest = JSON.parse(readFileSync(path.join(directory, MANIFEST_FILE), 'utf8'));
    return { version, directory, ...manifest };
  });
}

/** Copies `snapshot` to a temporary directory and returns that directory's path. */
export function copySnapshot(snapshot) {
  const directory = scratchFolder();
  cpSync(snapshot.directory, directory, { recursive: true });
  return directory;
}

/**
 * Opens a store on a copy of `snapshot`, with the clock fixed at `snapshot.createdAt`.
 * If `account` is given, the store syncs as that account.
 */
export async function openSnapshotStore(snapshot, account) {
  const device = await nodeDevice({
    folder: copySnapshot(snapshot),
    now: () => Date.parse(snapshot.createdAt),
    supabase: account?.supabase,
  });
  const membership = await device.db.first('select * from memberships');
  return openStore(device, { ...membership, userId: account?.user.id ?? membership.userId });
}
