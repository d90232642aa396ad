import { useEffect, useState } from 'react';
import { keepDraft } from '../../../src/features/documents/drafts';
import { sameValue } from '../../../src/shared/db/validate';
import { useStore } from '../../../src/shared/query/storeContext';

/** The fields of `values` whose `typed` text differs from what was `saved`. */
export const changedFields = (values, saved, typed = values) =>
  Object.fromEntries(
    Object.entries(values).filter(([name]) => !sameValue(typed[name], saved[name])),
  );

/**
 * Keeps whatever in the form differs from `saved` as the draft of the editor `start`, at each
 * change. Returns the error that stopped the last change being kept, if any.
 */
export function useDraft({ getValues, resetDefaultValues, subscribe }, start, saved) {
  const store = useStore();
  const [failure, setFailure] = useState(null);

  // A form that opened on a draft already has unsaved changes.
  useEffect(() => resetDefaultValues(saved), [resetDefaultValues, saved]);

  useEffect(() => {
    function keep() {
      keepDraft(store, start, changedFields(getValues(), saved)).then(
        () => setFailure(null),
        setFailure,
      );
    }
    keep();
    return subscribe({ formState: { values: true }, callback: keep });
  }, [store, start, saved, getValues, subscribe]);

  return failure;
}
