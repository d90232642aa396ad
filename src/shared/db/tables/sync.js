export const syncTables = {
  outbox: {
    sql: [
      `create table if not exists {outbox} (
        seq integer primary key autoincrement,
        id text not null,
        groupId text not null,
        entity text not null,
        entityId text not null,
        op text not null,
        payload text not null,
        activity text,
        previous text,
        madeOnFree integer not null,
        attempts integer not null default 0,
        lastError text
      )`,
      'create index if not exists {outbox_row} on {outbox} (entityId, entity)',
    ],
  },
};
