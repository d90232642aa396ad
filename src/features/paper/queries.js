import { useLocalQuery } from '../../shared/query/hooks';
import { inlined, latestInvoiceContent } from './api';

export const useLatestInvoice = () => useLocalQuery('latestInvoice', null, latestInvoiceContent);

/** A file row, saved or not, as a data URI. Reading its row again tells when its bytes arrive. */
export const useInlined = (file) =>
  useLocalQuery('inlinedFile', file, async (store) =>
    inlined(store, (await store.get('files', file?.id)) ?? (file?.mime ? file : null)),
  );
