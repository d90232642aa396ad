import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useReducer, useRef } from 'react';
import { saveMarks } from '../../../src/features/evidence/api';
import { editMarks, openEditor } from '../../../src/features/evidence/markEditor';
import { t } from '../../../src/i18n';
import { sameValue } from '../../../src/shared/db/validate';
import { ask, messageOf } from '../../../src/shared/feedback/feedback';
import { useStore } from '../../../src/shared/query/storeContext';

/**
 * The editor of one piece of evidence, saving each edit as it is made. `mayLeave()` resolves to true
 * once all is saved, or once the user has agreed to give up what cannot be.
 */
export function useMarkEditor({ id, annotations }) {
  const store = useStore();
  const navigation = useNavigation();
  const [state, dispatch] = useReducer(editMarks, annotations, openEditor);
  const { marks, past, future } = state;
  const touched = past.length + future.length > 0;
  const logged = useRef(false);
  // Local saves reach `annotations` asynchronously and in order. Any other value is a remote edit.
  const pendingSaves = useRef([]);

  const { mutate, mutateAsync, error, isPending } = useMutation({
    async mutationFn(toSave) {
      pendingSaves.current.push(toSave);
      await saveMarks(store, id, toSave, { log: !logged.current });
      logged.current = true;
    },
    scope: { id },
  });
  const unsaved = isPending || Boolean(error);

  useEffect(() => {
    if (touched) mutate(marks);
  }, [touched, marks, mutate]);

  useEffect(() => {
    const saveIndex = pendingSaves.current.findIndex((saved) => sameValue(saved, annotations));
    if (saveIndex >= 0) {
      pendingSaves.current = pendingSaves.current.slice(saveIndex + 1);
    } else {
      pendingSaves.current = [];
      dispatch({ type: 'applyRemoteMarks', annotations });
    }
  }, [annotations]);

  const askToGiveUp = (failure) =>
    ask({
      title: t('evidence.annotate.notSaved'),
      message: messageOf(failure),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
      destructive: true,
    });
  const mayLeave = async () => !unsaved || mutateAsync(marks).then(() => true, askToGiveUp);

  usePreventRemove(unsaved, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });

  return { state, dispatch, error, mayLeave, retry: () => mutateAsync(marks) };
}
