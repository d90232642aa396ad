// A notice reports a local change that the server did not keep. Its `kind` is one of:
//
//   contested  overwritten, and not yet compared with the server's version; hidden from the user
//   lost       overwritten by a newer edit, which is stored in `theirs`
//   departed   overwritten by an edit that moved the evidence out of this worker's projects
//   undone     rejected by the server and rolled back on the device
import { readAccess } from '../access/access';
import { AMONG } from '../db/caches/accountRows';
import { tables } from '../db/tables';
import { sameValue } from '../db/validate';

const ADD =
  'insert into {sync_notices} (kind, entity, entityId, mine, reason) values (?, ?, ?, ?, ?)';
const QUEUED = 'select 1 from {outbox} where entityId = n.entityId and entity = n.entity';

/** The fields that a user can edit and that differ. Of a time, only whether it is set counts. */
export const differingFields = (entity, mine, theirs) =>
  Object.entries(tables[entity].columns)
    .filter(([key, { type, fixed, serverOwned }]) => {
      if (fixed || serverOwned) return false;
      return type === 'instant' ? !mine[key] !== !theirs[key] : !sameValue(mine[key], theirs[key]);
    })
    .map(([key]) => key);

export const noteUndone = (tx, { entity, entityId, payload }, reason) =>
  tx.run(ADD, ['undone', entity, entityId, payload, reason]);

/** Keeps this device's version of a row before the pull replaces it. */
export async function noteContested(tx, { table, id }) {
  const noted = await tx.first(
    "select 1 from {sync_notices} where kind = 'contested' and entityId = ? and entity = ?",
    [id, table],
  );
  const mine = !noted && (await tx.get(table, id));
  if (mine) await tx.run(ADD, ['contested', table, id, JSON.stringify(mine), null]);
}

/** An edit that goes up carries the earlier ones with it. If it loses, the server says so again. */
export const dropContested = (tx, groupIds) =>
  tx.run(
    `delete from {sync_notices} as n where kind = 'contested' and exists (${QUEUED} and groupId ${AMONG})`,
    [JSON.stringify(groupIds)],
  );

/** A worker cannot have edited the fields that only admins may, so those are no loss of theirs. */
async function ownVersion(tx, { entity, mine }, theirs) {
  const held = JSON.parse(mine);
  if ((await readAccess(tx)).isAdmin) return held;
  const own = Object.entries(held).filter(([key, value]) =>
    tables[entity].workerMay?.({ ...theirs, [key]: value }, theirs, tx.memberId),
  );
  return { ...theirs, ...Object.fromEntries(own) };
}

export async function settleContested(tx) {
  const decided = await tx.all(
    `select * from {sync_notices} n where kind = 'contested' and not exists (${QUEUED})`,
  );
  for (const notice of decided) {
    const theirs = await tx.get(notice.entity, notice.entityId);
    const mine = theirs && (await ownVersion(tx, notice, theirs));
    if (mine && differingFields(notice.entity, mine, theirs).length) {
      await tx.run("update {sync_notices} set kind = 'lost', mine = ?, theirs = ? where id = ?", [
        JSON.stringify(mine),
        JSON.stringify(theirs),
        notice.id,
      ]);
    } else {
      await tx.run('delete from {sync_notices} where id = ?', [notice.id]);
    }
  }
}

export async function listNotices(reader, { limit = -1, offset = 0 } = {}) {
  const notices = await reader.all(
    "select * from {sync_notices} where kind != 'contested' order by id desc limit ? offset ?",
    [limit, offset],
  );
  return notices.map((notice) => ({
    ...notice,
    mine: JSON.parse(notice.mine),
    theirs: JSON.parse(notice.theirs),
  }));
}

/** Dismisses one notice or, without an id, all of them. */
export const dismissNotices = (store, id = null) =>
  store.transaction((tx) =>
    tx.run("delete from {sync_notices} where kind != 'contested' and id = coalesce(?, id)", [id]),
  );
