import { useEffect, useState } from 'react';
import { keepDraft } from '../../../src/features/documents/drafts';
import { sameValue } from '../../../src/shared/db/validate';
import { useStore } from '../../../src/shared/query/storeContext';

/**
 * Keeps whatever in the form differs from `saved` as the draft of the editor `start`, at each
 * change. Returns the error that stopped the last change being kept, if any.
 */
export function useDraft({ resetDefaultValues, subscribe }, start, saved) {
  const store = useStore();
  const [failure, setFailure] = useState(null);

  // A form that opened on a draft already has unsaved changes.
  useEffect(() => resetDefaultValues(saved), [resetDefaultValues, saved]);

  useEffect(() => {
    function keep({ values }) {
      const changed = Object.entries(values).filter(
        ([name, value]) => !sameValue(value, saved[name]),
      );
      keepDraft(store, start, Object.fromEntries(changed)).then(() => setFailure(null), setFailure);
    }
    return subscribe({ formState: { values: true }, callback: keep });
  }, [store, start, saved, subscribe]);

  return failure;
}
