// Removes what this member may no longer see. Work that the server lacks always stays.
import { AMONG } from '../db/caches/accountRows';
import { tables } from '../db/tables';
import { UNSENT } from '../media/uploadQueue';

const PROJECT_KEYS = ['projectId', 'fromProjectId', 'toProjectId'];
const OWNS_UNSENT_FILE = `in (select f.ownerId from {files} f where ${UNSENT})`;

/** The columns through which a row of a table with the audience 'project' belongs to one. */
export const projectKeysOf = ({ name, columns }) =>
  name === 'projects' ? ['id'] : PROJECT_KEYS.filter((key) => columns[key]);

/** Deletes rows of {files}. Resolves to their paths, to remove once the transaction has committed. */
export async function deleteFileRows(tx, condition, params) {
  const stored = await tx.all(
    `select localPath from {files} where localPath is not null and ${condition}`,
    params,
  );
  await tx.run(`delete from {files} where ${condition}`, params);
  return stored.map((file) => file.localPath);
}

/** For after the commit. Deleted rows stay readable in the database's log until a checkpoint. */
export async function finishPurge(store, paths) {
  for (const path of paths) await store.files.remove(path);
  await store.all('pragma wal_checkpoint(truncate)');
}

async function drop(tx, name, condition, params = []) {
  const hidden = `select id from {${name}} where ${condition}`;
  await tx.run(
    `delete from {sync_notices}
     where entity = '${name}' and kind != 'departed' and entityId in (${hidden})`,
    params,
  );
  // With no version to go back to, discarding a queued edit removes its row.
  await tx.run(
    `update {outbox} set previous = null
     where entity = '${name}' and entityId in (${hidden} and id not ${OWNS_UNSENT_FILE})`,
    params,
  );
  await tx.run(
    `delete from {${name}} where ${condition} and id not ${OWNS_UNSENT_FILE}
       and id not in (select entityId from {outbox} where entity = '${name}')`,
    params,
  );
}

function dropOrphanFiles(tx, owners) {
  const orphaned = owners.map(
    (owner) => `(ownerTable = '${owner}' and ownerId not in (select id from {${owner}}))`,
  );
  return deleteFileRows(tx, `(${orphaned.join(' or ')}) and ownerId not ${OWNS_UNSENT_FILE}`);
}

/** The rows of a table that are hidden from a worker with these projects, or from a removed member. */
function hiddenRows(table, memberId, projects) {
  if (table.name === 'members') return ['id != ?', [memberId]];
  if (!projects || table.audience === 'admin') return ['true'];
  if (table.audience === 'all') return ['false'];
  if (table.audience === 'self') return ['memberId != ?', [memberId]];
  const keys = projectKeysOf(table);
  return [
    keys.map((key) => `coalesce(${key}, '') not ${AMONG}`).join(' and '),
    keys.map(() => JSON.stringify(projects)),
  ];
}

/**
 * Leaves what a field worker on `projects` may see or, with null, what a removed member keeps.
 * Resolves to the paths for `finishPurge`.
 */
export async function purge(tx, projects) {
  for (const table of Object.values(tables)) {
    if (table.name === 'workspaces' || table.audience === 'owner') continue;
    await drop(tx, table.name, ...hiddenRows(table, tx.memberId, projects));
  }
  await tx.run('delete from {document_drafts}');
  const owners = tables.files.columns.ownerTable.options;
  return dropOrphanFiles(
    tx,
    owners.filter((owner) => !projects || tables[owner].audience !== 'all'),
  );
}

/** Takes evidence that has moved out of this worker's projects off their screens, for `sweep`. */
export async function markDeparted(tx, ids) {
  const params = [JSON.stringify(ids)];
  await tx.run(`update {evidence} set projectId = '' where id ${AMONG}`, params);
  await tx.run(
    `update {outbox} set previous = json_set(previous, '$.projectId', '')
     where entity = 'evidence' and entityId ${AMONG}`,
    params,
  );
  // The worker can no longer read the winning version, so a lost edit is reported without it.
  await tx.run(
    `update {sync_notices} set kind = 'departed', theirs = null
     where entity = 'evidence' and entityId ${AMONG}`,
    params,
  );
}

/** After a pull: removes the evidence outside a worker's `projects` that holds no unsent work. */
export async function sweep(store, projects) {
  const params = [JSON.stringify(projects)];
  const spare = `select id from {evidence} where projectId not ${AMONG} and id not ${OWNS_UNSENT_FILE}
    and id not in (select entityId from {outbox})`;
  if (!(await store.first(`${spare} limit 1`, params))) return;

  const paths = await store.transaction(async (tx) => {
    const found = await deleteFileRows(tx, `ownerId in (${spare})`, params);
    await drop(tx, 'evidence', `id in (${spare})`, params);
    return found;
  });
  await finishPurge(store, paths);
}
