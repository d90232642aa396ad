import { NavigationContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { LayerContext } from './LayerHost';

/**
 * Shows `children` over the whole window. They see the contexts around `LayerHost`, and this
 * screen's navigation.
 *
 * A native modal would not do. iOS opens or closes one at a time, so a sheet that replaces another,
 * or closes with the question above it, can fail to show or stay for good.
 */
export default function Layer({ onClose, children }) {
  const id = useId();
  const place = useContext(LayerContext);
  const navigation = useContext(NavigationContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => place(id, null);
  }, [place, id]);

  useLayoutEffect(() => {
    const content = <NavigationContext value={navigation}>{children}</NavigationContext>;
    place(id, { content, onClose });
  });

  return null;
}
