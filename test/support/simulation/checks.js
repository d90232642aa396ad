import { sumOf } from '#invoicing/ledger/order.js';
import { tables } from '../../../src/shared/db/tables';
import { listNotices } from '../../../src/shared/sync/notices';
import { serverName } from '../../../src/shared/sync/wire';
import { sql } from '../accounts';

const byId = (a, b) => (a.id < b.id ? -1 : 1);
const idsOf = (rows) => rows.map(({ id }) => id).sort();

/** Every synced row of a workspace, read straight from Postgres and not through the pull. */
export async function serverTables(workspaceId) {
  const columnOf = ([key, { type }]) =>
    `${serverName(key)}${type === 'decimal' ? '::text' : ''} as "${key}"`;
  const selects = Object.values(tables).map(
    ({ name, columns }) => `(select coalesce(json_agg(t), '[]') from (select
      ${Object.entries(columns).map(columnOf)} from ${name} where workspace_id = $1) t) as ${name}`,
  );
  const [found] = await sql(`select ${selects}`, [workspaceId]);
  for (const { name, columns } of Object.values(tables)) {
    for (const row of found[name].sort(byId)) {
      for (const [key, { type }] of Object.entries(columns)) {
        if (type === 'instant') row[key] &&= new Date(row[key]).toISOString();
      }
    }
  }
  return found;
}

export async function deviceTables(store) {
  const found = {};
  for (const { name, columns } of Object.values(tables)) {
    const keys = Object.keys(columns).map((key) => `"${key}"`);
    found[name] = await store.rows(name, `select ${keys} from {${name}} order by id`);
  }
  return found;
}

function workersShare(server, memberId) {
  const assignments = server.assignments.filter((row) => row.memberId === memberId);
  const projectIds = assignments.filter((row) => !row.deletedAt).map((row) => row.projectId);
  const within = (rows, ...keys) =>
    rows.filter((row) => keys.some((key) => projectIds.includes(row[key])));
  const evidence = within(server.evidence, 'projectId');
  return {
    ...Object.fromEntries(Object.keys(server).map((name) => [name, []])),
    workspaces: server.workspaces,
    members: server.members.filter(({ id }) => id === memberId),
    brandings: server.brandings,
    inventory_items: server.inventory_items,
    assignments,
    projects: within(server.projects, 'id'),
    tasks: within(server.tasks, 'projectId'),
    stock_moves: within(server.stock_moves, 'fromProjectId', 'toProjectId'),
    evidence,
    files: server.files.filter(({ ownerId }) => idsOf(evidence).includes(ownerId)),
  };
}

/** What the moves leave of each item in each place, where that is not nothing. */
function stockLevels({ stock_moves: moves }) {
  const levels = {};
  for (const { itemId, reason, fromProjectId, toProjectId, quantity } of moves) {
    const [from, to] = [fromProjectId, toProjectId].map((place) => `${itemId} ${place ?? ''}`);
    if (['use', 'transfer'].includes(reason)) levels[from] = (levels[from] ?? 0) - Number(quantity);
    if (reason !== 'use') levels[to] = (levels[to] ?? 0) + Number(quantity);
  }
  return Object.fromEntries(Object.entries(levels).filter(([, level]) => level));
}

export async function expectConverged(server, { admins, worker }) {
  const settled = [];
  for (const { store } of admins) {
    expect(await deviceTables(store)).toEqual(server);
    settled.push(await store.all('select status, total, balance from {documents} order by id'));
    const levels = await store.all('select * from {stock_levels} where millionths != 0');
    expect(
      Object.fromEntries(levels.map((row) => [`${row.itemId} ${row.place}`, row.millionths / 1e6])),
    ).toEqual(stockLevels(server));
    expect(
      await store.first("select total(amount) as spent from {expense_totals} where scope = ''"),
    ).toEqual({
      spent: sumOf(
        server.expenses.filter((row) => !row.deletedAt),
        'amount',
      ),
    });
  }
  expect(settled[1]).toEqual(settled[0]);
  expect(settled[0].filter(({ status }) => !status)).toEqual([]);

  const held = await deviceTables(worker.store);
  // A worker's device writes the log entries of their own work, and pulls none.
  const others = held.activity_entries.filter((row) => row.createdBy !== worker.store.memberId);
  expect({ ...held, activity_entries: others }).toEqual(
    workersShare(server, worker.store.memberId),
  );
}

/** Whether the outbox replaced the unlogged `entry` with the next unlogged edit of the same row. */
function wasCoalesced(entry, queued) {
  if (entry.activity) return false;
  return queued.some(
    (next) =>
      !next.activity &&
      next.entityId === entry.entityId &&
      next.seq === entry.seq + 1 &&
      next.baseEditedAt === entry.baseEditedAt,
  );
}

/**
 * Each typed value still stands, was replaced by someone who saw it, or is in a lost-edit notice.
 * A worker is told nothing about evidence that they may no longer see.
 */
function expectEditsAccountedFor(server, { queued, sent, purged }, notices) {
  const typedIn = (value) => JSON.stringify(value).match(/typed \d+ /g) ?? [];
  const onlyIn = (one, other) => typedIn(one).filter((text) => !typedIn(other).includes(text));
  const edits = sent
    .filter((entry) => tables[entry.entity].mode === 'edit')
    .filter((entry) => !idsOf(purged).includes(entry.entityId))
    .filter((entry) => !wasCoalesced(entry, queued));
  const accounted = new Set([
    ...edits.flatMap(({ entity, entityId }) =>
      typedIn(server[entity].find(({ id }) => id === entityId)),
    ),
    ...queued.flatMap(({ payload, previous }) => onlyIn(previous, payload)),
    ...notices.flatMap(({ mine }) => typedIn(mine)),
  ]);
  const typed = edits.flatMap(({ payload, previous }) => onlyIn(payload, previous));
  expect(typed.filter((text) => !accounted.has(text))).toEqual([]);
}

/** `queued` is every entry that any device ever put in its outbox, and `discarded` their users' say. */
export async function expectNothingLost(server, phones, { queued, purged, discarded }) {
  const notices = (await Promise.all(phones.map(({ store }) => listNotices(store)))).flat();
  const undone = notices.filter(({ kind }) => kind === 'undone').map(({ entityId }) => entityId);
  const sent = queued.filter(
    ({ id, entityId }) => !discarded.has(id) && !undone.includes(entityId),
  );
  const made = (entries, table) => [
    ...new Set(entries.filter(({ entity }) => entity === table).map(({ entityId }) => entityId)),
  ];

  expect(server.payments).toEqual(
    queued
      .filter(({ entity }) => entity === 'payments')
      .map(({ payload }) => ({ ...JSON.parse(payload), editedAt: expect.any(String) }))
      .sort(byId),
  );
  expect(idsOf(server.evidence)).toEqual(made(queued, 'evidence').sort());
  for (const table of new Set(queued.map(({ entity }) => entity))) {
    expect(idsOf(server[table])).toEqual(made(sent, table).sort());
  }
  const logged = server.activity_entries.filter(({ entityType }) => entityType !== 'members');
  // The server also logs a further stroke if it replaces more than marks, or its clock has jumped.
  const strokes = idsOf(
    queued.filter(({ entity, activity }) => entity === 'evidence' && !activity),
  );
  expect(idsOf(logged).filter((id) => !strokes.includes(id))).toEqual(
    idsOf(sent.filter(({ activity }) => activity)),
  );
  expectEditsAccountedFor(server, { queued, sent, purged }, notices);
}

export async function expectSoundBooks(server, workspaceId) {
  for (const kind of ['invoice', 'estimate']) {
    const numbers = server.documents.filter((row) => row.kind === kind).map((row) => row.number);
    expect(numbers.sort().map((number) => Number(number?.slice(4)))).toEqual(
      numbers.map((_, at) => at + 1),
    );
  }

  expect(Math.min(...Object.values(stockLevels(server)))).toBeGreaterThan(0);

  const objects = await sql('select name from storage.objects where starts_with(name, $1)', [
    workspaceId,
  ]);
  expect(objects).toHaveLength(server.files.length);
}
