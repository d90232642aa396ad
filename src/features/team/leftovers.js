import { UNSENT } from '../../shared/media/uploadQueue';
import { originalPathOf } from '../capture/shots';

const LOCAL_FILE = 'from {files} where ownerId = e.id and localPath is not null';

async function listUnsentCaptures(store) {
  const rows = await store.all(
    `select e.id, e.type, e.capturedAt,
       json_object('path', f.localPath, 'mime', f.mime) as original,
       (select json_object('path', localPath, 'mime', mime) ${LOCAL_FILE} and variant = 'stamped') as stamped,
       coalesce((select id ${LOCAL_FILE} and variant = 'thumb'), iif(e.type = 'photo', f.id, null)) as previewFileId
     from {files} f cross join {evidence} e on f.ownerId = e.id and f.variant = 'original'
     where e.deletedAt is null and ${UNSENT} order by e.capturedAt`,
  );
  return rows.map((row) => ({
    ...row,
    original: JSON.parse(row.original),
    stamped: JSON.parse(row.stamped),
  }));
}

/** A shot that was being saved when the membership ended has an original file but no evidence row. */
async function listUncommittedCaptures(store) {
  const jobs = await store.all('select shot from {darkroom} where shot is not null order by rowid');
  return jobs.map((job) => {
    const { id, type, capturedAt, mime } = JSON.parse(job.shot);
    const original = { path: originalPathOf(store, { id, mime }), mime };
    return { id, type, capturedAt, original, stamped: null, previewFileId: null };
  });
}

/** The invoice may have been purged, so `paidFor` comes from the payment's queued activity entry. */
const listUnsentPayments = (store) =>
  store.rows(
    'payments',
    `select p.*, (select max(activity ->> 'label') from {outbox} where groupId = o.groupId) as paidFor
     from {outbox} o join {payments} p on p.id = o.entityId
     where o.entity = 'payments' and p.kind != 'review' order by o.seq`,
  );

/**
 * The `captures` and `payments` that exist only on this device. A capture's `original` is
 * `{ path, mime }`, and so is its `stamped`, which is null until that copy has been rendered.
 */
export async function listLeftovers(store) {
  return {
    captures: [...(await listUnsentCaptures(store)), ...(await listUncommittedCaptures(store))],
    payments: await listUnsentPayments(store),
  };
}
