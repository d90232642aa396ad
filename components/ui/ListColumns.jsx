import { StyleSheet, View } from 'react-native';
import { useWide } from '../../theme';
import Stack from './Stack';
import Text from './Text';

/** The dashboard's columns. A part that is undefined has none. */
export function Columns({ title, details = [], media, note, amount, pill }) {
  return (
    <Stack row gap="lg">
      <View style={styles.text}>{title}</View>
      {details.map((detail, index) => (
        <View key={index} style={styles.text}>
          {detail}
        </View>
      ))}
      {media !== undefined && <View style={styles.media}>{media}</View>}
      {note !== undefined && <View style={styles.note}>{note}</View>}
      {amount !== undefined && <View style={styles.end}>{amount}</View>}
      {pill !== undefined && <View style={styles.end}>{pill}</View>}
    </Stack>
  );
}

const heading = (label) =>
  label === undefined ? undefined : (
    <Text variant="caption" weight="semibold" color="secondary">
      {label}
    </Text>
  );

/** Headings above a list of `ListCard`, one for each part that its cards have. Phones show none. */
export default function ListColumns({ title, details, media, note, amount, pill }) {
  if (!useWide()) return null;
  return (
    <View aria-hidden style={styles.headings}>
      <Columns
        title={heading(title)}
        details={details?.map(heading)}
        media={heading(media)}
        note={heading(note)}
        amount={heading(amount)}
        pill={heading(pill)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: 17, marginBottom: -4 },
  text: { flex: 3 },
  // The negative margin keeps rows with and without media the same height.
  media: { width: 64, marginVertical: -8 },
  note: { flex: 2 },
  end: { width: 124, alignItems: 'flex-end' },
});
