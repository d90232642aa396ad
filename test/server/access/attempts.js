// Everything that a client can ask of the server, aimed at one company.
import { randomUUID } from 'node:crypto';
import { randomLogin } from '../../support/accounts';
import { listBuckets, listFunctions, listRpcs, listTables, objectsOf, snapshotOf } from './catalog';

/** One of a device's transactions, as `push_changes` takes it. `row` is in the server's terms. */
export const saveOf = (table, row, base = null) => ({
  id: randomUUID(),
  changes: [
    {
      ...{ id: randomUUID(), sequence: 1, table, base },
      row: { ...row, edited_at: new Date().toISOString() },
    },
  ],
});

/** A value for each parameter name that an RPC has. A new name fails the tests until it is here. */
const argumentsFor = (company) => ({
  p_after: 0,
  p_code: company.invitation.inviteCode,
  p_currency: 'USD',
  p_device_id: randomUUID(),
  p_document_id: company.invoice.id,
  p_file: null,
  p_file_id: company.unjoined.id,
  p_file_ids: [company.unjoined.id],
  p_known_plan: null,
  p_member_id: company.teammate.store.memberId,
  p_member_ids: [company.invitation.id],
  p_member_name: 'Mallory',
  p_name: 'Mallory',
  p_page_rows: 2000,
  p_people: [{ email: randomLogin().email }],
  p_plan: 'free',
  p_projects: null,
  p_reissue: true,
  p_revision: 1,
  p_role: 'admin',
  p_saves: [saveOf('clients', { id: randomUUID(), name: 'Planted' })],
  p_sent_at: new Date().toISOString(),
  p_signoff: { id: randomUUID(), signerName: 'Mallory', decision: 'declined', content: {} },
  p_successor_id: company.teammate.store.memberId,
  p_tables: null,
  p_token: company.portalToken,
  p_until: null,
  p_utc_offset_minutes: 0,
  p_workspace_id: company.workspaceId,
});

const byName = async (names, attempt) =>
  Object.fromEntries(await Promise.all(names.map(async (name) => [name, await attempt(name)])));

/** 'refused' for a refusal by a guard. A call that was merely malformed proves nothing, so it throws. */
function outcomeOf(name, { data, error }) {
  if (!error) return data;
  if (/^(42501|PT40[134])$/.test(error.code) || error.hint === 'invitation') return 'refused';
  throw new Error(`${name} failed before any guard refused it: ${JSON.stringify(error)}`);
}

/** The answers of the calls that no guard refused, by name. */
const answered = (outcomes) =>
  Object.fromEntries(Object.entries(outcomes).filter(([, outcome]) => outcome !== 'refused'));

/** The rows that `client` can read, by table. Tables that give it none are left out. */
export async function readEveryTable(client) {
  const read = async (table) => outcomeOf(table, await client.from(table).select());
  const found = Object.entries(answered(await byName(await listTables(), read)));
  return Object.fromEntries(found.filter(([, rows]) => rows.length));
}

/** Inserts into, updates and deletes from each table directly. Resolves to what was not refused. */
export async function writeEveryTable(client, company) {
  const snapshot = await snapshotOf(company.workspaceId);
  const outcomes = {};
  for (const table of await listTables()) {
    const [{ id, created_at }] = snapshot[`public.${table}`];
    const writes = {
      [`insert ${table}`]: client.from(table).insert({ id: randomUUID() }),
      [`update ${table}`]: client.from(table).update({ created_at }).eq('id', id),
      [`delete ${table}`]: client.from(table).delete().eq('id', id),
    };
    const attempt = async (name) => outcomeOf(name, await writes[name]);
    Object.assign(outcomes, await byName(Object.keys(writes), attempt));
  }
  return answered(outcomes);
}

/** Calls each RPC but those in `except`. Resolves to the answers of those that were not refused. */
export async function callEveryRpc(client, company, except = []) {
  const known = argumentsFor(company);
  const outcomes = {};
  for (const { name, parameters } of await listRpcs()) {
    const unknown = parameters.filter((parameter) => !(parameter in known));
    if (unknown.length) throw new Error(`Give argumentsFor a value for ${unknown} of ${name}.`);
    if (except.includes(name)) continue;
    const args = Object.fromEntries(parameters.map((parameter) => [parameter, known[parameter]]));
    const reply = await client.rpc(name, args);
    const idIsTaken = name === 'create_workspace' && reply.error?.code === '23505';
    outcomes[name] = idIsTaken ? 'refused' : outcomeOf(name, reply);
  }
  return answered(outcomes);
}

/** The same for Edge Functions. One body holds the fields that any of them reads. */
export async function callEveryFunction(client, company) {
  const body = {
    workspaceId: company.workspaceId,
    memberIds: [company.invitation.id],
    documentId: company.invoice.id,
    fileId: company.unjoined.id,
    to: company.invitation.email,
    action: 'viewed',
  };
  async function call(name) {
    const { data, error, response } = await client.functions.invoke(name, { body });
    return outcomeOf(name, { data, error: error && { code: `PT${response?.status}` } });
  }
  return answered(await byName(listFunctions(), call));
}

/** The company's objects that `client` can download, get a link to or find in a listing. */
export async function readEveryObject(client, company) {
  async function reach({ bucket, name }) {
    const storage = client.storage.from(bucket);
    const { data: listing } = await storage.list(name.slice(0, name.lastIndexOf('/')));
    const reached =
      listing?.some((entry) => name.endsWith(entry.name)) ||
      (await storage.download(name)).data ||
      (await storage.createSignedUrl(name, 60)).data;
    return reached ? [name] : [];
  }
  return (await Promise.all((await objectsOf(company.workspaceId)).map(reach))).flat();
}

/** Tries to add to, overwrite in and empty each bucket. Resolves to the keys that took an upload. */
export async function writeEveryBucket(client, company) {
  const objects = await objectsOf(company.workspaceId);
  const { name: part } = objects.find(({ name }) => name.endsWith('.0'));
  const written = [];
  for (const bucket of await listBuckets()) {
    const storage = client.storage.from(bucket);
    const names = objects.filter((object) => object.bucket === bucket).map(({ name }) => name);
    for (const key of [names[0], part.slice(0, -2), `${company.workspaceId}/planted`]) {
      const { error } = await storage.upload(key, 'planted', { upsert: key === names[0] });
      if (!error) written.push(key);
      // A refused upload can cost the next request its connection, so that one is a spare.
      await storage.list(company.workspaceId);
    }
    await storage.remove(names);
  }
  return written;
}
