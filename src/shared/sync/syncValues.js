import { valuesIn } from '../db/values';

/** Sync's values: `deviceId`, `place` (see `place.js`), `lastSyncAt`, `lastBeforeDowngrade`. */
export const syncValues = (queries) => valuesIn(queries, '{sync_values}');

/** The id under which the server knows this copy of the workspace. */
export async function deviceIdOf(store) {
  const kept = await syncValues(store).getValue('deviceId');
  if (kept) return kept;
  const id = store.newId();
  await store.transaction((tx) => syncValues(tx).setValue('deviceId', id));
  return id;
}
