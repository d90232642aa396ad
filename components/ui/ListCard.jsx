import { View } from 'react-native';
import { themed, useWide } from '../../theme';
import Card from './Card';
import { Columns } from './ListColumns';
import Pill from './Pill';
import Stack from './Stack';
import Text from './Text';

/**
 * One entry of a list: a title with a `pill` (its props), grey `details`, then `note` on the left
 * and `amount` on the right, then `media`. On the dashboard the same parts stand in columns under
 * `ListColumns`.
 */
export default function ListCard({
  title,
  pill,
  details = [],
  note,
  noteColor = 'secondary',
  amount,
  amountColor,
  media,
  onPress,
}) {
  const styles = useStyles();
  const wide = useWide();
  const parts = {
    title: (
      <Text weight="semibold" numberOfLines={2} style={!wide && styles.grow}>
        {title}
      </Text>
    ),
    pill: pill === undefined ? undefined : Boolean(pill) && <Pill {...pill} />,
    details: (wide ? details : details.filter(Boolean)).map((detail, index) => (
      <Text key={index} variant="small" color="secondary" numberOfLines={wide ? 2 : 1}>
        {detail}
      </Text>
    )),
    note:
      note === undefined ? undefined : (
        <Text variant="small" color={noteColor} style={!wide && styles.grow}>
          {note}
        </Text>
      ),
    amount:
      amount === undefined ? undefined : (
        <Text figures weight="semibold" color={amountColor}>
          {amount}
        </Text>
      ),
  };
  if (wide) {
    return (
      <Card padded onPress={onPress} style={styles.line}>
        <Columns {...parts} media={media} />
      </Card>
    );
  }
  return (
    <Card padded onPress={onPress}>
      <Stack row align="flex-start">
        {parts.title}
        {parts.pill}
      </Stack>
      {parts.details}
      {Boolean(note || amount) && (
        <Stack row align="flex-end" justify="flex-end">
          {parts.note}
          {parts.amount}
        </Stack>
      )}
      {media && <View style={styles.media}>{media}</View>}
    </Card>
  );
}

const useStyles = themed(({ radius, space }) => ({
  media: { paddingVertical: space.xs },
  grow: { flex: 1, minWidth: 0 },
  line: { borderRadius: radius.control },
}));
