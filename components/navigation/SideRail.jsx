import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../../theme';
import Icon from '../ui/Icon';
import Tap from '../ui/Tap';
import Text from '../ui/Text';

/** The dashboard's navigation. `groups` are arrays of `{ name, title, icon, locked, onPress }`. */
export default function SideRail({ header, groups, current }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      role="navigation"
      style={styles.rail}
      contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
    >
      <View style={styles.header}>{header}</View>
      {groups.map((items) => (
        <View key={items[0].name} style={styles.group}>
          {items.map(({ name, title, icon, locked, onPress }) => {
            const active = name === current;
            return (
              <Tap
                key={name}
                aria-current={active ? 'page' : undefined}
                onPress={onPress}
                style={[styles.item, active && styles.active]}
              >
                <Icon name={icon} size={18} color={active ? 'link' : 'secondary'} />
                <Text
                  variant="small"
                  weight="semibold"
                  color={active ? 'link' : 'text'}
                  style={styles.title}
                >
                  {title}
                </Text>
                {locked && <Icon name="lock" size={14} />}
              </Tap>
            );
          })}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = themed(({ colors, radius, size, space, tones, width }) => ({
  rail: {
    flexGrow: 0,
    width: width.rail,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: space.md },
  header: { paddingTop: space.md, paddingBottom: space.sm, paddingHorizontal: space.xs },
  group: { paddingVertical: space.xs, borderTopWidth: 1, borderColor: colors.border },
  item: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.control,
  },
  active: { backgroundColor: tones.info.tint },
  title: { flex: 1 },
}));
