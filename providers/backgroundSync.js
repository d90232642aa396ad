import { deviceParts } from '../lib/device';
import { readNetwork } from '../lib/network';
import { renewSession } from '../lib/renewSession';
import { openDevice } from '../src/shared/db/database';
import { listMemberships } from '../src/shared/db/memberships';
import { openStore } from '../src/shared/db/store';
import { deviceValues } from '../src/shared/db/values';
import { uploadPending } from '../src/shared/media/uploadPending';
import { syncOnce } from '../src/shared/sync/syncOnce';

export async function syncInBackground(store) {
  await syncOnce(store, { renewSession });
  await uploadPending(store, { isMetered: async () => (await readNetwork()).metered });
}

async function syncEveryWorkspace(device) {
  const user = await deviceValues(device).getValue('user');
  if (!user) return;
  for (const membership of await listMemberships(device, user.id)) {
    await syncInBackground(await openStore(device, membership));
  }
}

/**
 * The background task's work while the app is closed. Once `opening` resolves it lets go of the
 * database at once, which sync survives as it does a phone that dies.
 */
export async function syncWhileClosed(opening) {
  const device = await openDevice(await deviceParts());
  try {
    await Promise.race([syncEveryWorkspace(device), opening]);
  } finally {
    await device.db.close();
  }
}
