import { useEffect, useState } from 'react';
import { useStore } from '../query/storeContext';
import { localPathOf } from './openFile';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 20_000;

/**
 * `{ uri, error }` for showing the file with this id. Both are undefined while it loads. A file that
 * has not arrived is tried again for as long as it is on screen.
 */
export function useFileUri(fileId) {
  const store = useStore();
  const [opened, setOpened] = useState({});

  useEffect(() => {
    if (!fileId) return undefined;
    let wanted = true;
    let uri;
    let timer;

    async function open(waitMs) {
      try {
        uri = await store.files.uri(await localPathOf(store, await store.get('files', fileId)));
        if (wanted) setOpened({ fileId, uri });
        else store.files.release(uri);
      } catch (error) {
        if (!wanted) return;
        setOpened({ fileId, error });
        if (error.code !== 'notArrived') return;
        timer = setTimeout(() => open(Math.min(waitMs * 2, LONGEST_WAIT_MS)), waitMs);
      }
    }

    open(FIRST_WAIT_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
      if (uri) store.files.release(uri);
      setOpened({});
    };
  }, [store, fileId]);

  return opened.fileId === fileId ? opened : {};
}
