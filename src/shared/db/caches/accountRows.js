export const AMONG = 'in (select value from json_each(?))';

/** A Map from each of these clients' ids to the rows that `settleAccount` takes. */
export async function readAccountRows(reader, clientIds, documentColumns = '*') {
  const ofDocuments = (table, columns) =>
    `select ${columns}, d.clientId from {documents} d cross join {${table}} r on r.documentId = d.id
     where d.clientId ${AMONG}`;
  const sources = [
    [
      'documents',
      'documents',
      `select ${documentColumns} from {documents} where clientId ${AMONG}`,
    ],
    [
      'events',
      'document_events',
      ofDocuments(
        'document_events',
        'r.id, r.documentId, r.kind, r.day, r.amount, r.createdAt, r.createdBy',
      ),
    ],
    ['signoffs', 'signoffs', ofDocuments('signoffs', 'r.*')],
    ['payments', 'payments', `select * from {payments} where clientId ${AMONG}`],
  ];

  const accounts = new Map(
    clientIds.map((id) => [id, { documents: [], events: [], signoffs: [], payments: [] }]),
  );
  for (const [key, table, sql] of sources) {
    for (const row of await reader.rows(table, sql, [JSON.stringify(clientIds)])) {
      accounts.get(row.clientId)[key].push(row);
    }
  }
  return accounts;
}

/** The numbers of the documents that these parts of an entry are on, as one text. */
export const numbersOf = ({ settlements }, parts) =>
  parts
    .map((part) => settlements.get(part.documentId)?.number)
    .filter(Boolean)
    .sort()
    .join(', ');
