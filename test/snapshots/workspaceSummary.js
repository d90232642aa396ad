import { readSettlement } from '../../src/features/payments/api';
import { readAging } from '../../src/features/reports/api';

/** Computes the user-visible values of the workspace in `store` with the current code. */
export async function readWorkspaceSummary(store) {
  const documents = [];
  for (const { id } of await store.all('select id from {documents} order by id')) {
    const { document, status, total, lateFee, paid, balance } = await readSettlement(store, id);
    const { number, evidenceIds } = document;
    documents.push({ number, status, total, lateFee, paid, balance, evidenceIds });
  }
  const evidence = await store.rows(
    'evidence',
    'select id, sha256, capturedAt, lat, lng, note, annotations from {evidence} order by id',
  );
  const aging = await readAging(store);
  const { fileCount } = await store.first('select count(*) as fileCount from {files}');
  return { documents, evidence, fileCount, outstandingBalance: aging.balance };
}
