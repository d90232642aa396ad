import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { readOnlyRefusal } from '../../shared/access/planLimits';
import { fileOf } from '../../shared/media/localFiles';
import { localPathOf } from '../../shared/media/openFile';

const fileId = (variant) =>
  `(select id from {files} where ownerId = e.id and variant = '${variant}'
    order by localPath is null, createdAt desc limit 1) as ${variant}Id`;

// `day` is the one on the stamp: the day at the site, wherever the evidence is looked at.
const SELECT = `
  select e.*, date(e.capturedAt, e.utcOffsetMinutes || ' minutes') as day,
    (select name from {projects} where id = e.projectId) as projectName,
    (select coalesce(name, email) from {members} where id = e.createdBy) as authorName,
    ${['original', 'stamped', 'print', 'thumb'].map(fileId)}`;

// `filter` is a stage or a type; without one, or without a project, nothing is left out.
const matching = (projectId) => `
  select id from {evidence}
  where deletedAt is null and ${projectId ? 'projectId = ?' : '? is null'}
    and coalesce(?, type) in (type, stage)
  order by capturedAt desc, rowid desc`;

/** A page of evidence, newest first, each with the id of its file of each variant, as `thumbId`. */
export const listEvidence = (reader, { projectId, filter, limit, offset = 0 }) =>
  reader.rows(
    'evidence',
    `${SELECT} from {evidence} e where e.id in (${matching(projectId)} limit ? offset ?)
     order by e.capturedAt desc, e.rowid desc`,
    [projectId || null, filter ?? null, limit, offset],
  );

export async function listEvidenceIds(reader, { projectId, filter }) {
  const rows = await reader.all(matching(projectId), [projectId || null, filter ?? null]);
  return rows.map(({ id }) => id);
}

/** The evidence with these ids, in their order, without any that is deleted. */
export const evidenceByIds = (reader, ids) =>
  reader.rows(
    'evidence',
    `${SELECT} from json_each(?) wanted cross join {evidence} e
     where e.id = wanted.value and e.deletedAt is null order by wanted.key`,
    [JSON.stringify(ids)],
  );

export const readEvidence = async (reader, id) => (await evidenceByIds(reader, [id]))[0] ?? null;

/** Admins change any evidence; a field worker, only their own. */
export const mayChange = (access, memberId, evidence) =>
  access.isAdmin || evidence.createdBy === memberId;

/** Changes all of `ids` or, if any may not be changed, none. */
async function changeAll(tx, ids, values, wording) {
  for (const id of ids) {
    const evidence = await tx.get('evidence', id);
    if (!evidence || evidence.deletedAt) throw new Refusal(t('common.error.gone'));
    if (!mayChange(tx.access, tx.memberId, evidence)) {
      throw new Refusal(t('evidence.onlyOwn'), { code: 'role' });
    }
    // The write path checks the project that evidence ends up in, and a move also leaves one.
    const readOnly = await readOnlyRefusal(tx, tx.access, evidence);
    if (readOnly) throw readOnly;
    await tx.update('evidence', id, values, wording);
  }
}

/** `log: false` keeps the later strokes of one sitting out of the activity log. */
export const saveMarks = (store, id, annotations, { log } = {}) =>
  store.write((tx) => changeAll(tx, [id], { annotations }, { action: 'annotated', log }));

export const describeEvidence = (store, id, { note, stage }) =>
  store.write((tx) => changeAll(tx, [id], { note, stage }));

export const tagEvidence = (store, ids, stage) =>
  store.write((tx) => changeAll(tx, ids, { stage }));

export const moveEvidence = (store, ids, projectId) =>
  store.write(async (tx) => {
    const project = await tx.get('projects', projectId);
    if (!project || project.deletedAt) throw new Refusal(t('common.error.gone'));
    await changeAll(tx, ids, { projectId }, { action: 'moved' });
  });

/** Refuses, naming the documents, if a client has been sent or has signed for any of `ids`. */
export async function checkRemovable(reader, ids) {
  const wanted = JSON.stringify(ids);
  const holders = await reader.all(
    `select coalesce(number, provisionalNumber) as number from {documents} where id in (
       select d.id from {documents} d, json_each(d.evidenceIds) held
       where held.value in (select value from json_each(?))
         and exists (select 1 from {document_events} where documentId = d.id and kind = 'sent')
       union
       select s.documentId from {signoffs} s, json_each(s.content, '$.evidenceIds') held
       where held.value in (select value from json_each(?))
     ) order by 1`,
    [wanted, wanted],
  );
  if (!holders.length) return;
  const numbers = holders.map(({ number }) => number).join(', ');
  throw new Refusal(t('evidence.onSentDocument', { count: ids.length, numbers }));
}

/** Drafts keep the id and stop showing it: editing them here could undo another device's edit. */
export const removeEvidence = (store, ids) =>
  store.write(async (tx) => {
    await checkRemovable(tx, ids);
    await changeAll(tx, ids, { deletedAt: tx.now() });
  });

/** Whether the original's bytes still have the SHA-256 that was recorded at capture. */
export async function originalIsIntact(store, evidence) {
  const original = await fileOf(store, evidence.id, 'original');
  if (!original) throw new Refusal(t('evidence.notArrived'), { code: 'notArrived' });
  const bytes = await store.files.read(await localPathOf(store, original));
  return (await store.sha256(bytes)) === evidence.sha256;
}
