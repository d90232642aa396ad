// What has been typed into an editor and not saved. It stays on this device, so that closing the
// app loses nothing. An editor is known by its `start`: the `id` of the document that it edits, or
// the `kind`, `projectId`, `clientId` and `copyOf` that a new one was begun with.
const keyOf = ({ id, kind, projectId, clientId, copyOf }) =>
  JSON.stringify({ id, kind, projectId, clientId, copyOf }, (_, value) => value ?? undefined);

/** The evidence that a new document was begun with. */
export const evidenceOf = (start) => (start.evidenceIds ? start.evidenceIds.split(',') : undefined);

/** The fields that differ from where the editor started, as typed; null if none were kept. */
export async function readDraft(reader, start) {
  const row = await reader.first('select typed from {document_drafts} where start = ?', [
    keyOf(start),
  ]);
  const draft = row && JSON.parse(row.typed);
  if (!draft?.evidenceIds || !start.evidenceIds) return draft;
  return { ...draft, evidenceIds: [...new Set([...draft.evidenceIds, ...evidenceOf(start)])] };
}

export const dropDraft = (tx, start) =>
  tx.run('delete from {document_drafts} where start = ?', [keyOf(start)]);

/** Keeps `typed` as the editor's draft or, when it has no fields, drops the draft. */
export const keepDraft = (store, start, typed) =>
  store.transaction((tx) =>
    Object.keys(typed).length
      ? tx.run('insert or replace into {document_drafts} (start, typed) values (?, ?)', [
          keyOf(start),
          JSON.stringify({ evidenceIds: evidenceOf(start), ...typed }),
        ])
      : dropDraft(tx, start),
  );

/** Each draft as `{ start, number, clientName }`, the latest first. */
export async function listDrafts(reader) {
  const drafts = await reader.all(
    `select f.start, coalesce(d.number, d.provisionalNumber) as number, c.name as clientName
     from {document_drafts} f
     left join {documents} d on d.id = f.start ->> 'id'
     left join {projects} p on p.id = f.start ->> 'projectId'
     left join {clients} c
       on c.id = coalesce(f.typed ->> 'clientId', f.start ->> 'clientId', p.clientId)
     where d.id is f.start ->> 'id' order by f.rowid desc`,
  );
  return drafts.map((draft) => ({ ...draft, start: JSON.parse(draft.start) }));
}
