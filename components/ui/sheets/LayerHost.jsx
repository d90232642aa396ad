import { createContext, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../navigation/useBackButton';

/** `place(id, { content, onClose })` adds or updates a layer, and `place(id, null)` removes it. */
export const LayerContext = createContext(null);

/** Fills the window, and draws each `Layer` inside it over the rest, the newest on top. */
export default function LayerHost({ children }) {
  const [layers, setLayers] = useState(new Map());
  const place = useCallback((id, layer) => {
    setLayers((before) => new Map([...new Map(before).set(id, layer)].filter(([, kept]) => kept)));
  }, []);
  const top = [...layers.values()].at(-1);
  useBackButton(top?.onClose);

  return (
    <LayerContext value={place}>
      <View collapsable={false} aria-hidden={Boolean(top)} style={styles.page}>
        {children}
      </View>
      {[...layers].map(([id, layer]) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={layer !== top}
          onAccessibilityEscape={() => layer.onClose()}
          style={StyleSheet.absoluteFill}
        >
          {layer.content}
        </View>
      ))}
    </LayerContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
