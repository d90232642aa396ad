import { valuesIn } from '../db/values';

/** The named values that sync keeps for itself, such as its `place` and `lastSyncAt`. */
export const syncValues = (queries) => valuesIn(queries, '{sync_values}');

/** The id under which the server knows this copy of the workspace. */
export async function deviceIdOf(store) {
  const kept = await syncValues(store).getValue('deviceId');
  if (kept) return kept;
  const id = store.newId();
  await store.transaction((tx) => syncValues(tx).setValue('deviceId', id));
  return id;
}
