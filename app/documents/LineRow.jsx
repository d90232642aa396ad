import { View } from 'react-native';
import { documentTotals } from '#invoicing/totals.js';
import { Stack, Tap, Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { themed } from '../../theme';

export function LineAmount({ line, style }) {
  const { subtotal } = documentTotals({ lines: [line] });
  return (
    <Text figures weight="semibold" align="right" style={style}>
      {useFormat().money(subtotal)}
    </Text>
  );
}

/** One line of a document. When the document is `taxed`, a line that is not says so. */
export default function LineRow({ line, taxed, onPress }) {
  const styles = useStyles();
  const format = useFormat();
  const figures = `${format.decimalText(line.quantity)} × ${format.price(line.unitPrice)}`;
  const Frame = onPress ? Tap : View;
  return (
    <Frame onPress={onPress} style={styles.line}>
      <Text weight="medium">{line.description}</Text>
      <Stack row align="flex-end">
        <Text variant="small" color="secondary" style={styles.figures}>
          {taxed && !line.taxable ? `${figures} · ${t('documents.lines.untaxed')}` : figures}
        </Text>
        <LineAmount line={line} />
      </Stack>
    </Frame>
  );
}

const useStyles = themed(({ space }) => ({
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
  figures: { flex: 1 },
}));
