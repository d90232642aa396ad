import { View } from 'react-native';
import { t } from '../../src/i18n';
import { themed } from '../../theme';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

/** A card row. A `color` such as 'link' or 'danger' makes it an action; `right` replaces the chevron. */
export default function Row({
  icon,
  left,
  title,
  detail,
  value,
  right,
  color,
  locked,
  style,
  ...props
}) {
  const styles = useStyles();
  const Frame = props.onPress ? Tap : View;
  const chevron = props.onPress && !color && <Icon name="chevron-right" />;
  return (
    <Frame
      style={[styles.row, style]}
      accessibilityHint={locked ? t('common.locked') : undefined}
      {...props}
    >
      {left ?? (icon && <Icon name={icon} color={color ?? 'link'} />)}
      <View style={styles.texts}>
        <Text weight="medium" color={color}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text figures color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {locked ? <Icon name="lock" size={18} /> : (right ?? chevron)}
    </Frame>
  );
}

const useStyles = themed(({ size, space }) => ({
  row: {
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
}));
