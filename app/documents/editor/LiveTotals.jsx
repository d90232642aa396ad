import { createContext, useContext, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Notice, Section, Stack, Text, TextField, ValueRow } from '../../../components/ui';
import { totalsProblem } from '../../../src/features/documents/rules';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import { totalsSoFar } from './documentForm';

const TotalsContext = createContext(null);
const PRICED = ['lines', 'taxRate', 'depositPercent'];

/** Totals the form once for each change, for the section and the footer inside it. */
export default function LiveTotals({ control, children }) {
  const [lines, taxRate, depositPercent] = useWatch({ control, name: PRICED });
  const totals = useMemo(
    () => totalsSoFar({ lines, taxRate, depositPercent }),
    [lines, taxRate, depositPercent],
  );
  return <TotalsContext value={totals}>{children}</TotalsContext>;
}

function TotalRow({ name, strong, optional }) {
  const cents = useContext(TotalsContext)[name];
  const { money } = useFormat();
  const value = optional && !cents ? null : money(cents);
  return <ValueRow strong={strong} label={t(`documents.totals.${name}`)} value={value} />;
}

export function TotalsSection() {
  const rate = { kind: 'decimal', suffix: '%', placeholder: '0', style: styles.half };
  return (
    <Section title={t('documents.totals.title')}>
      <Stack row gap="none" align="flex-start">
        <TextField name="taxRate" label={t('documents.taxRate')} {...rate} />
        <TextField name="depositPercent" label={t('documents.deposit')} {...rate} />
      </Stack>
      <TotalRow name="subtotal" />
      <TotalRow name="tax" />
      <TotalRow name="total" strong />
      <TotalRow name="deposit" optional />
    </Section>
  );
}

export function TotalFooter() {
  const totals = useContext(TotalsContext);
  const { money } = useFormat();
  const problem = totalsProblem(totals);
  if (problem) return <Notice tone="danger" message={problem} />;
  return (
    <Stack row wrap justify="space-between">
      <Text weight="semibold">{t('documents.totals.total')}</Text>
      <Text figures variant="title">
        {money(totals.total)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
