import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { readAccess } from '../../shared/access/access';
import { readOnlyRefusal } from '../../shared/access/planLimits';
import { HAS_EVIDENCE } from '../../shared/db/tables/documents';
import { fileOf } from '../../shared/media/localFiles';
import { localPathOf } from '../../shared/media/openFile';

const fileId = (variant) =>
  `(select id from {files} where ownerId = e.id and variant = '${variant}'
    order by localPath is null, createdAt desc limit 1) as ${variant}Id`;

// The day on the stamp: the one at the site, wherever the evidence is looked at.
const DAY = `date(capturedAt, utcOffsetMinutes || ' minutes')`;

const SELECT = `
  select e.*, ${DAY} as day,
    (select name from {projects} where id = e.projectId) as projectName,
    (select coalesce(name, email) from {members} where id = e.createdBy) as authorName,
    exists (select 1 from {files} where ownerId = e.id and variant = 'original'
      and localPath is not null) as originalIsHere,
    ${['original', 'stamped', 'print', 'thumb'].map(fileId)}`;

/** `filter` is a stage or a type. Each of the three is optional. */
function matching({ projectId, filter, day }) {
  const conditions = [
    [' and projectId = ?', projectId],
    [' and ? in (type, stage)', filter],
    [` and ${DAY} = ?`, day],
  ].filter(([, value]) => value);
  return {
    sql: `select id from {evidence} where deletedAt is null ${conditions.map(([sql]) => sql).join('')}
          order by capturedAt desc, rowid desc`,
    params: conditions.map(([, value]) => value),
  };
}

/** A page of evidence, newest first, each with the id of its file of each variant, as `thumbId`. */
export function listEvidence(reader, { limit, offset = 0, ...wanted }) {
  const { sql, params } = matching(wanted);
  return reader.rows(
    'evidence',
    `${SELECT} from {evidence} e where e.id in (${sql} limit ? offset ?)
     order by e.capturedAt desc, e.rowid desc`,
    [...params, limit, offset],
  );
}

export async function listEvidenceIds(reader, wanted) {
  const { sql, params } = matching(wanted);
  return (await reader.all(sql, params)).map(({ id }) => id);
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

/**
 * `{ evidence, previous, next, index, count }` for `id` among `ids` or, without them, among its
 * project's evidence under `filter`. Once retagged out of the filter, it stands among all.
 */
export async function readViewing(reader, { id, ids, filter }) {
  const evidence = await readEvidence(reader, id);
  if (!evidence) return null;
  const { projectId, type, stage } = evidence;
  const all = ids?.includes(id)
    ? (await evidenceByIds(reader, ids)).map((each) => each.id)
    : await listEvidenceIds(reader, {
        projectId,
        filter: [type, stage].includes(filter) && filter,
      });
  const index = all.indexOf(id);
  const [previous, next] = await Promise.all(
    [index - 1, index + 1].map((at) => readEvidence(reader, all[at])),
  );
  return { evidence, previous, next, index, count: all.length };
}

/** Admins change any evidence; a field worker, only their own. */
export const mayChange = (access, memberId, evidence) =>
  access.isAdmin || evidence.createdBy === memberId;

async function checkChangeable(reader, ids) {
  const access = await readAccess(reader);
  const all = await evidenceByIds(reader, ids);
  if (all.length < ids.length) throw new Refusal(t('common.error.gone'));
  if (!all.every((evidence) => mayChange(access, reader.memberId, evidence))) {
    throw new Refusal(t('evidence.onlyOwn'), { code: 'role' });
  }
  // The write path checks the project that evidence ends up in, and a move also leaves one.
  for (const projectId of new Set(all.map((evidence) => evidence.projectId))) {
    const readOnly = await readOnlyRefusal(reader, access, { projectId });
    if (readOnly) throw readOnly;
  }
}

/** Changes all of `ids` or, if any may not be changed, none. */
async function changeAll(tx, ids, values, wording) {
  await checkChangeable(tx, ids);
  for (const id of ids) await tx.update('evidence', id, values, wording);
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
  await checkChangeable(reader, ids);
  const wanted = JSON.stringify(ids);
  const holders = await reader.all(
    `select coalesce(number, provisionalNumber) as number from {documents} where id in (
       select documentId from {document_events} where kind = 'sent' and documentId in (
         select d.id from {documents} d, json_each(d.evidenceIds) held
         where ${HAS_EVIDENCE} and held.value in (select value from json_each(?)))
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
    for (const id of ids) await tx.remove('evidence', id);
  });

/** Whether the original's bytes still have the SHA-256 that was recorded at capture. */
export async function originalIsIntact(store, evidence) {
  const original = await fileOf(store, evidence.id, 'original');
  const bytes = await store.files.read(await localPathOf(store, original));
  return (await store.sha256(bytes)) === evidence.sha256;
}
