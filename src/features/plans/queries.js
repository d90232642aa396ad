import { useLocalQuery } from '../../shared/query/hooks';

const readUsage = (store) =>
  store.first(
    `select (select count(*) from {members} where status != 'removed') as seats,
       (select count(*) from {projects} where deletedAt is null and status != 'archived') as projects,
       (select count(*) from {documents}
        where kind = 'invoice' and createdOn >= ? and deletedAt is null) as invoicesPerMonth`,
    [`${store.today().slice(0, 7)}-01`],
  );

/** How much of each limit in the plan table is in use. */
export const usePlanUsage = () => useLocalQuery('planUsage', null, readUsage);
