import { keepPreviousData } from '@tanstack/react-query';
import { useLocalPages, useLocalQuery } from '../../shared/query/hooks';
import { useStore } from '../../shared/query/storeContext';
import { documentPaper } from '../paper/api';
import { readDocument, readForEditor } from './api';
import { listDrafts } from './drafts';
import { countDocuments, listDocuments } from './lists';
import { roomRefusal } from './save';

export const useDocumentPages = (filter, options) =>
  useLocalPages('documents', filter, listDocuments, options);

export const useDocumentCount = (filter, options) =>
  useLocalQuery('documentCount', filter, countDocuments, {
    placeholderData: keepPreviousData,
    ...options,
  });

export const useDocument = (id) => useLocalQuery('document', id, readDocument);

export const usePreview = (id) =>
  useLocalQuery('documentPreview', id, (store) =>
    documentPaper(store, id, { preview: true, onScreen: true }),
  );

export const useRoomRefusal = (kind) => useLocalQuery('documentRoom', kind, roomRefusal).data;

export const useDrafts = () => useLocalQuery('documentDrafts', null, listDrafts);

/** Read once, past the store that notes tables: an open editor must not reload as it is typed in. */
export function useEditorContent(start) {
  const store = useStore();
  return useLocalQuery('editorContent', start, () => readForEditor(store, start));
}
