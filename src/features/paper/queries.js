import { useLocalQuery } from '../../shared/query/hooks';
import { latestInvoiceContent } from './api';
import { readDataUri } from './images';

export const useLatestInvoice = () => useLocalQuery('latestInvoice', null, latestInvoiceContent);

/** A file row, saved or not, as a data URI. Reading its row again tells when its bytes arrive. */
export const useInlined = (file) =>
  useLocalQuery('inlinedFile', file, async (store) =>
    readDataUri(store, (await store.get('files', file?.id)) ?? (file?.mime ? file : null)),
  );
