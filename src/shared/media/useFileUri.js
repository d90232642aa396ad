import { useEffect, useState } from 'react';
import { useStore } from '../query/storeContext';
import { localPathOf } from './openFile';

/** `{ uri, error }` for showing the file with this id. Both are undefined while it loads. */
export function useFileUri(fileId) {
  const store = useStore();
  const [opened, setOpened] = useState({});

  useEffect(() => {
    if (!fileId) return undefined;
    let wanted = true;
    const opening = store
      .get('files', fileId)
      .then((file) => localPathOf(store, file ?? {}))
      .then(store.files.uri)
      .then(
        (uri) => ({ uri }),
        (error) => ({ error }),
      );
    opening.then((result) => wanted && setOpened({ fileId, ...result }));
    return () => {
      wanted = false;
      opening.then(({ uri }) => uri && store.files.release(uri));
    };
  }, [store, fileId]);

  return opened.fileId === fileId ? opened : {};
}
