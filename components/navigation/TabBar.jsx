import { View } from 'react-native';
import { t } from '../../src/i18n';
import { themed, useTheme } from '../../theme';
import { dark } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Tap from '../ui/Tap';
import Text from '../ui/Text';

export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const theme = useTheme();
  const isOnBlackScreen = descriptors[state.routes[state.index].key].options.black;
  const { colors } = isOnBlackScreen ? dark : theme;
  const barColors = { borderColor: colors.border, backgroundColor: colors.surface };
  return (
    <View role="tablist" style={[styles.bar, barColors, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const active = index === state.index;
        const color = active ? colors.link : colors.secondary;
        return (
          <Tap
            key={key}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={descriptors[key].options.icon} size={22} color={color} />
            <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.3}>
              {t(`common.tabs.${name}`)}
            </Text>
            <View style={[styles.underline, active && { backgroundColor: color }]} />
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themed(({ radius, space }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: space.sm, paddingBottom: space.xs },
  underline: { width: 24, height: 3, borderRadius: radius.round },
}));
