import { UNSENT } from '../../shared/media/uploadQueue';

/**
 * What only this device has and nobody could make again: `captures` whose original never reached
 * the server, with their files' ids by variant, and `payments` that never did. A payment's invoice
 * may have been purged, so what it was `paidFor` comes from its queued activity entry.
 */
export async function listLeftovers(store) {
  const copy = (variant) =>
    `(select id from {files} where ownerId = e.id and variant = '${variant}' and localPath is not null)`;
  return {
    captures: await store.all(
      `select e.id, e.type, e.capturedAt, f.id as original,
         ${copy('stamped')} as stamped, ${copy('thumb')} as thumb
       from {evidence} e join {files} f on f.ownerId = e.id and f.variant = 'original'
       where e.deletedAt is null and ${UNSENT} order by e.capturedAt`,
    ),
    payments: await store.rows(
      'payments',
      `select p.*, (select max(activity ->> 'label') from {outbox} where groupId = o.groupId) as paidFor
       from {outbox} o join {payments} p on p.id = o.entityId
       where o.entity = 'payments' and p.kind != 'review' order by o.seq`,
    ),
  };
}
