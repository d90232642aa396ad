// Every table of a workspace, declared once. Local tables, the write path, push and pull all run
// from these declarations. A declaration may have:
//
//   columns     synced columns besides the common ones; on the server they are snake_case
//   local       columns that stay on the device and survive a pull
//   audience    who reads it: 'all', 'admin', 'project' (admins and the project's workers),
//               'self' (admins and the member concerned) or 'owner' (whoever reads its owning row)
//   mode        'edit' (last write wins), 'append' (rows never change) or 'server' (read-only here)
//   workerMay   (row, before, memberId) => whether a field worker may make this write
//   feature     (row, before) => the plan feature that this write needs, if any
//   ready       row => false keeps the row off the outbox until a later write makes it true
//   label       row => what the activity log calls it; without one, writes are not logged
//   search      row => the texts that `searchText` is folded from
//   undoWhenRefused  a row that the server refuses is taken back, instead of waiting for a retry
//   indexes     what follows the table name in each `create index`
//   sql         further statements, such as triggers, each with `if not exists`
//
// A declaration with `sql` and no `columns` is a table of the device alone.
import { fixed, id, instant } from '../columns';
import { brandingTables } from './branding';
import { darkroomTables } from './darkroom';
import { documentTables } from './documents';
import { evidenceTables } from './evidence';
import { fileTables } from './files';
import { officeTables } from './office';
import { officeSumTables } from './officeSums';
import { paymentTables } from './payments';
import { projectTables } from './projects';
import { syncTables } from './sync';
import { workspaceTables } from './workspace';

const COMMON = {
  id,
  createdAt: fixed(instant),
  createdBy: fixed(id),
  editedAt: instant,
  deletedAt: instant,
};

export const declarations = {
  ...workspaceTables,
  ...brandingTables,
  ...projectTables,
  ...evidenceTables,
  ...documentTables,
  ...paymentTables,
  ...officeTables,
  ...officeSumTables,
  ...fileTables,
  ...darkroomTables,
  ...syncTables,
};

function complete(name, declared) {
  const columns = { ...COMMON, ...declared.columns };
  const searchText = declared.search && { searchText: { type: 'text', storage: 'text' } };
  const stored = { ...columns, ...declared.local, ...searchText };
  return { mode: 'edit', local: {}, indexes: [], ...declared, name, columns, stored };
}

/** The synced tables by name, parents before children. */
export const tables = Object.fromEntries(
  Object.entries(declarations)
    .filter(([, declared]) => declared.columns)
    .map(([name, declared]) => [name, complete(name, declared)]),
);
