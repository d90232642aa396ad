import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '../../src/i18n';
import { ask } from '../../src/shared/feedback/feedback';

export const askToDiscard = () =>
  ask({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    action: t('common.discard'),
    cancel: t('common.keepEditing'),
    destructive: true,
  });

/** Asks before leaving while `dirty`. Returns `unguarded(work)`, inside which leaving is free. */
export function useDiscardGuard(dirty, onDiscard) {
  const navigation = useNavigation();
  const free = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (!free.current) {
      if (!(await askToDiscard())) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return async (work) => {
    free.current = true;
    try {
      return await work();
    } finally {
      free.current = false;
    }
  };
}
