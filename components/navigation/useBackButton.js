import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given, Android's Back calls it and nothing else. The latest to ask wins. */
export function useBackButton(onBack) {
  const wanted = Platform.OS === 'android' && Boolean(onBack);
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!wanted) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [wanted]);
}
