export const syncTables = {
  // Entries with one `groupId` were saved together, and are accepted or refused together.
  outbox: {
    sql: [
      `create table if not exists {outbox} (
        seq integer primary key autoincrement,
        id text not null,
        groupId text not null,
        entity text not null,
        entityId text not null,
        op text not null,
        madeOnFree integer not null,
        attempts integer not null default 0,
        lastError text,
        waitsFor text,
        baseEditedAt text,
        activity text,
        payload text not null,
        previous text
      )`,
      'create index if not exists {outbox_row} on {outbox} (entityId, entity)',
      'create index if not exists {outbox_group} on {outbox} (groupId)',
      'create index if not exists {outbox_refused} on {outbox} (waitsFor) where lastError is not null',
    ],
  },

  // Apart from {store_values}, which many screens read, because every poll writes here.
  sync_values: {
    sql: ['create table if not exists {sync_values} (name text primary key, value text not null)'],
  },

  // Work of this device that did not stand; see ../../sync/notices.js.
  sync_notices: {
    sql: [
      `create table if not exists {sync_notices} (
        id integer primary key autoincrement,
        kind text not null,
        entity text not null,
        entityId text not null,
        mine text not null,
        theirs text,
        reason text
      )`,
    ],
  },
};
