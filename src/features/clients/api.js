import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { searchCondition } from '../../shared/db/search';

export function listClients(store, { search, archived = false, limit, offset = 0 }) {
  const match = searchCondition(search, 'searchText');
  return store.all(
    `select * from {clients} where deletedAt is null and (archivedAt is not null) = ? and ${match.sql}
     order by searchText limit ? offset ?`,
    [archived, ...match.params, limit, offset],
  );
}

export const readClient = (reader, id) =>
  reader.first(
    `select *, exists (select 1 from {documents} where clientId = c.id and deletedAt is null)
       or exists (select 1 from {payments} where clientId = c.id) as hasDocuments
     from {clients} c where id = ? and deletedAt is null`,
    [id ?? null],
  );

export const saveClient = (store, client) => store.write((tx) => tx.save('clients', client));

export const setClientArchived = (store, id, archived) =>
  store.write((tx) =>
    tx.update(
      'clients',
      id,
      { archivedAt: archived ? tx.now() : null },
      { action: archived ? 'archived' : 'restored' },
    ),
  );

export const removeClient = (store, id) =>
  store.write(async (tx) => {
    if ((await readClient(tx, id))?.hasDocuments) throw new Refusal(t('clients.hasDocuments'));
    await tx.remove('clients', id);
  });
