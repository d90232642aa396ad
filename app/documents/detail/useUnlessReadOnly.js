import { useReadOnly } from '../../../src/shared/access/useReadOnly';
import { showFailure } from '../../../src/shared/feedback/feedback';

/** Wraps an `onPress` so that, on a document that the plan has made read-only, it says why instead. */
export function useUnlessReadOnly(document) {
  const refusal = useReadOnly({ document });
  return (action) => (refusal ? () => showFailure(refusal) : action);
}
