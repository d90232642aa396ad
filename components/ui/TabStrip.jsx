import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { themed } from '../../theme';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

// How much of the previous tab stays visible when the strip scrolls to the selected one.
const SCROLL_MARGIN = 96;

/** Underlined tabs within a screen, from `options` of `{ value, label, locked }`. */
export default function TabStrip({ options, value, onChange }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const [offsetByTab, setOffsetByTab] = useState({});
  const selectedOffset = offsetByTab[value] ?? 0;
  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.spread}
    >
      <View role="tablist" style={styles.tabs}>
        {options.map(({ value: tab, label, locked }) => (
          <Tap
            key={tab}
            role="tab"
            aria-selected={tab === value}
            onPress={() => onChange(tab)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetByTab((offsets) => ({ ...offsets, [tab]: layout.x }))
            }
            style={[styles.tab, tab === value && styles.chosen]}
          >
            <Text variant="small" weight="semibold" color={tab === value ? 'link' : 'secondary'}>
              {label}
            </Text>
            {locked && <Icon name="lock" size={13} />}
          </Tap>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themed(({ colors, size, space }) => ({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.border },
  spread: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.sm },
  tab: {
    minHeight: size.row,
    flexGrow: 1,
    maxWidth: 170,
    justifyContent: 'center',
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.link },
}));
