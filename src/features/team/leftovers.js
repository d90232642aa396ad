import { UNSENT } from '../../shared/media/uploadQueue';

/**
 * What only this device has and nobody could make again: `captures` whose original never reached
 * the server, with their files' ids by variant, and `payments` that never did.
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
      `select * from {payments}
       where id in (select entityId from {outbox} where entity = 'payments') order by createdAt`,
    ),
  };
}
