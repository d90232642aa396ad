// The upload queue is the `files` table itself: every row made here that is not yet `synced`.
import { WHOLE_UPLOAD_BYTES } from '#invoicing/objects.js';

/** A file `f` made on this device that the server lacks. Nothing may delete one. */
export const UNSENT = "f.syncState != 'synced'";

const FULL_SIZE = `(f.variant in ('original', 'stamped') or f.bytes > ${WHOLE_UPLOAD_BYTES})`;
const ITS_ENTRY = "select 1 from {outbox} o where o.entityId = f.id and o.entity = 'files'";
const ROW_REFUSED = `exists (${ITS_ENTRY} and o.lastError is not null)`;
const FAILED = `(f.syncState = 'failed' or ${ROW_REFUSED})`;

// The server takes bytes only for a row that it has. The other problems wait for the user's Retry.
const SENDABLE = `${UNSENT} and f.sha256 is not null and not exists (${ITS_ENTRY})
  and (f.problem is null or f.problem in ('interrupted', 'refused'))`;

const WIFI_ONLY = 'originalsOnWifiOnly';

export const readWifiOnly = async (reader) => Boolean(await reader.getValue(WIFI_ONLY));
export const setWifiOnly = (store, on) => store.setValue(WIFI_ONLY, on);

/** The next small copies or, with `fullSize`, the next originals and then their stamped copies. */
export const nextUploads = (reader, { fullSize, except, limit }) =>
  reader.all(
    `select * from {files} f
     where ${SENDABLE} and ${FULL_SIZE} = ? and f.id not in (select value from json_each(?))
     order by f.problem is not null, f.variant in ('print', 'stamped'), f.createdAt limit ?`,
    [fullSize, JSON.stringify([...except]), limit],
  );

/** Records how an upload stands. It writes nothing when nothing changed, so no screen reloads. */
export const markUpload = (store, file, syncState, { sentBytes = null, problem = null } = {}) =>
  store.transaction((tx) =>
    tx.run(
      `update {files} set syncState = ?, problem = ?, sentBytes = coalesce(?, sentBytes)
       where id = ? and (syncState is not ? or problem is not ? or ? is not null)`,
      [syncState, problem, sentBytes, file.id, syncState, problem, sentBytes],
    ),
  );

/** Shows as waiting again whatever a lost connection, or the app's end, cut off. */
export async function requeueInterrupted(store) {
  const cutOff = `${UNSENT} and f.syncState != 'local' and coalesce(f.problem, 'interrupted') = 'interrupted'`;
  if (!(await store.first(`select 1 from {files} f where ${cutOff}`))) return;
  await store.transaction((tx) =>
    tx.run(`update {files} as f set syncState = 'local' where ${cutOff}`),
  );
}

/** Puts the failed files of one owning row back in the queue. */
export const retryUploads = (store, ownerId) =>
  store.transaction((tx) =>
    tx.run(
      `update {files} as f set syncState = 'local', problem = null
       where ${UNSENT} and f.syncState = 'failed' and f.ownerId = ?`,
      [ownerId],
    ),
  );

const STANDING = `
  case when max(f.syncState = 'uploading') then 'uploading'
       when max(${UNSENT} and ${FAILED}) then 'failed'
       when max(${UNSENT}) then 'local'
       when max(f.variant = 'original' and f.localPath is null) then 'elsewhere'
       else 'synced' end as state,
  coalesce(max(f.problem), iif(max(${ROW_REFUSED}), 'rowRefused', null)) as problem,
  total(iif(f.syncState is null, 0, f.bytes)) as bytes,
  total(iif(f.syncState = 'synced', f.bytes, f.sentBytes)) as sentBytes`;

/**
 * How the files of one row stand together: `{ state, problem, bytes, sentBytes }`, or null if it
 * has none. The state `elsewhere` means that only the server knows whether it has the original.
 */
export const readUploadStanding = (reader, ownerId) =>
  reader.first(`select ${STANDING} from {files} f where f.ownerId = ? group by f.ownerId`, [
    ownerId,
  ]);

const UNSENT_BY_OWNER = `
  select f.ownerId, max(f.syncState = 'uploading') as active, max(${FAILED}) as failed,
    min(${FULL_SIZE}) as onlyFullSize, min(f.createdAt) as since,
    sum(f.bytes - coalesce(f.sentBytes, 0)) as bytesLeft
  from {files} f where ${UNSENT} group by +f.ownerId`;

/**
 * `{ waiting, failed, onlyFullSize, bytesLeft }`. It counts photos and the like, not their copies;
 * `onlyFullSize` are those of `waiting` whose small copies are already up.
 */
export const readUploadCounts = (reader) =>
  reader.first(
    `select count(*) filter (where not failed) as waiting, count(*) filter (where failed) as failed,
       count(*) filter (where not failed and onlyFullSize) as onlyFullSize,
       total(bytesLeft) as bytesLeft
     from (${UNSENT_BY_OWNER})`,
  );

/** The rows whose files are on their way or, with `failed`, not sent: each with its standing. */
export const listUploads = (reader, { failed, limit, offset = 0 }) =>
  reader.all(
    `select f.ownerId, coalesce(e.type, min(f.variant)) as kind, p.name as projectName, u.since,
       u.onlyFullSize, ${STANDING}
     from (${UNSENT_BY_OWNER} having failed = ? order by active desc, since limit ? offset ?) u
     join {files} f on f.ownerId = u.ownerId
     left join {evidence} e on e.id = u.ownerId
     left join {projects} p on p.id = e.projectId
     group by f.ownerId order by u.active desc, u.since`,
    [failed, limit, offset],
  );

/** The file most worth saving of a row that was not sent: its original, if it has one here. */
export const fileToRescue = (reader, ownerId) =>
  reader.first(
    `select * from {files} f where f.ownerId = ? and f.localPath is not null
     order by f.variant = 'original' desc, ${UNSENT} desc, f.bytes desc limit 1`,
    [ownerId],
  );
