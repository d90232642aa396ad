import { Section, ValueRow } from '../../components/ui';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import LineRow from './LineRow';
import { useFoldedLines } from './useFoldedLines';

/** A saved document's lines with their totals. */
export default function PricedLines({ document }) {
  const format = useFormat();
  const { totals, lateFee, total } = document.settlement;
  const taxed = Number(document.taxRate) > 0;
  const rows = useFoldedLines(document.lines, (line) => (
    <LineRow key={line.id} line={line} taxed={taxed} />
  ));
  const atRate = (label, rate, cents) => ({
    label: t('documents.totals.atRate', { label: t(label), rate: format.decimalText(rate) }),
    value: cents ? format.money(cents) : null,
  });
  return (
    <Section title={t('documents.lines.title')}>
      {rows}
      {totals.subtotal !== total && (
        <ValueRow label={t('documents.totals.subtotal')} value={format.money(totals.subtotal)} />
      )}
      <ValueRow {...atRate('documents.totals.tax', document.taxRate, totals.tax)} />
      <ValueRow label={t('documents.lateFee')} value={lateFee ? format.money(lateFee) : null} />
      <ValueRow strong label={t('documents.totals.total')} value={format.money(total)} />
      <ValueRow {...atRate('documents.deposit', document.depositPercent, totals.deposit)} />
    </Section>
  );
}
