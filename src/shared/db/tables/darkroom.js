export const darkroomTables = {
  // Evidence that this device has yet to save, seal or stamp; see docs/evidence.md.
  darkroom: {
    sql: [
      `create table if not exists {darkroom} (
        evidenceId text primary key,
        id text not null,
        shot text,
        attempts integer not null default 0
      )`,
    ],
  },
};
