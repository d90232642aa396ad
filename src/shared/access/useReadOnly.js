import { useLocalQuery } from '../query/hooks';
import { readAccess } from './access';
import { readOnlyRefusal } from './planLimits';

const read = async (store, subject) => readOnlyRefusal(store, await readAccess(store), subject);

/** The refusal that editing this project or document would meet, or null. */
export function useReadOnly({ projectId, document } = {}) {
  const { id, kind, createdOn } = document ?? {};
  return (
    useLocalQuery('readOnly', { projectId, document: { id, kind, createdOn } }, read).data ?? null
  );
}
