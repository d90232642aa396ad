import { documentTotals } from '#invoicing/totals.js';
import { Row, Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';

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
  const format = useFormat();
  const figures = `${format.decimalText(line.quantity)} × ${format.price(line.unitPrice)}`;
  return (
    <Row
      title={line.description}
      detail={taxed && !line.taxable ? `${figures} · ${t('documents.lines.untaxed')}` : figures}
      right={<LineAmount line={line} />}
      onPress={onPress}
    />
  );
}
