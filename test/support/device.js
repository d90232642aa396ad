import { createHash, randomUUID } from 'node:crypto';
import path from 'node:path';
import { installWorkspace } from '../../src/features/workspaces/api';
import { openDevice } from '../../src/shared/db/database';
import { nodeFiles } from './files';
import { scratchFolder } from './scratch';
import { openNodeSqlite } from './sqlite';

export const sha256 = async (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A device on real SQLite and a real folder. Opening the same `folder` again is a restart. */
export async function nodeDevice({
  folder = scratchFolder(),
  database = path.join(folder, 'ridgebook.db'),
  ...parts
} = {}) {
  return openDevice({
    sqlite: openNodeSqlite(database),
    files: nodeFiles(folder),
    supabase: null,
    newId: () => randomUUID(),
    sha256,
    locale: 'en-US',
    now: () => Date.now(),
    folder,
    ...parts,
  });
}

/** An empty workspace on `plan`, opened as a member with `role`, with no server behind it. */
export async function localStore({ plan = 'free', role = 'admin', ...parts } = {}) {
  const device = await nodeDevice(parts.folder ? parts : { database: ':memory:', ...parts });
  const createdAt = new Date(device.now()).toISOString();
  const row = () => ({ id: randomUUID(), createdAt, editedAt: createdAt });
  return installWorkspace(device, {
    workspace: { ...row(), name: 'Summit Roofing', currency: 'USD', plan },
    member: {
      ...row(),
      userId: randomUUID(),
      name: 'Sam Ortiz',
      email: 'sam@example.com',
      role,
      status: 'active',
    },
  });
}

export const setLocalPlan = (store, plan) =>
  store.transaction((tx) => tx.run('update {workspaces} set plan = ?', [plan]));
