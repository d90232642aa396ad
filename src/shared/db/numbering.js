// With sync the server gives final numbers. Without it this device does.
import { finalNumber, provisionalNumber } from '#invoicing/numbers.js';

async function lastFinal(tx, kind) {
  const { last } = await tx.first(
    'select max(cast(substr(number, 5) as integer)) as last from {documents} where kind = ?',
    [kind],
  );
  return last ?? 0;
}

async function lastProvisional(tx, kind) {
  const { last } = await tx.first(
    `select max(cast(substr(provisionalNumber, 5) as integer)) as last from {documents}
     where kind = ? and cast(substr(number, 5) as integer) is null`,
    [kind],
  );
  return last ?? 0;
}

async function deviceSuffix(tx) {
  const kept = await tx.getValue('deviceSuffix');
  if (kept) return kept;
  const suffix = tx.newId().slice(-4).toUpperCase();
  await tx.setValue('deviceSuffix', suffix);
  return suffix;
}

/** The number columns of a new document, inside `store.write`. */
export async function nextNumber(tx, kind) {
  const last = await lastFinal(tx, kind);
  if (!tx.access.syncs && !(await tx.getValue('numbersFromServer'))) {
    return { number: finalNumber(kind, last + 1) };
  }
  const guess = Math.max(last, await lastProvisional(tx, kind)) + 1;
  return { provisionalNumber: provisionalNumber(kind, guess, await deviceSuffix(tx)) };
}

/**
 * For sync to call after a downgrade, once this device holds every number that the server gave.
 * Documents made in between get their final numbers here, in the outbox too.
 */
export async function takeOverNumbering(tx) {
  await tx.setValue('numbersFromServer', null);
  const waiting = await tx.all(
    'select id, kind from {documents} where number is null and deletedAt is null order by createdAt, rowid',
  );
  for (const { id, kind } of waiting) {
    const number = finalNumber(kind, (await lastFinal(tx, kind)) + 1);
    await tx.run('update {documents} set number = ?, searchText = ? || searchText where id = ?', [
      number,
      `${number.toLowerCase()}\n`,
      id,
    ]);
    await tx.run(
      `update {outbox} set payload = json_set(payload, '$.number', ?)
       where entityId = ? and entity = 'documents'`,
      [number, id],
    );
  }
}
