import { useNavigation } from '@react-navigation/native';
import { Icon, Row, Section, Stack, Text, ValueRow } from '../../components/ui';
import { hasBars } from '../../src/features/reports/barChart';
import { useFormat } from '../../src/shared/format/useFormat';
import { useAccess } from '../../src/shared/query/storeContext';
import BarChart from './BarChart';

/** One report from `sections.js`. A row with a `bucket` opens to its invoices. */
export default function ReportSection({ title, note, chart, rows }) {
  const format = useFormat();
  const navigation = useNavigation();
  const charted = useAccess().has('analytics') && hasBars(chart);
  return (
    <Section title={title} footer={note}>
      {charted && <BarChart chart={chart} />}
      {rows.map(({ label, detail, amount, strong, nested, bucket }) =>
        bucket ? (
          <Row
            key={label}
            title={label}
            detail={detail}
            right={
              <Stack row gap="xs">
                <Text figures weight="semibold">
                  {format.money(amount)}
                </Text>
                <Icon name="chevron-right" />
              </Stack>
            }
            onPress={() => navigation.navigate('Aging', { bucket })}
          />
        ) : (
          <ValueRow
            key={label}
            label={label}
            strong={strong}
            nested={nested}
            value={format.money(amount)}
          />
        ),
      )}
    </Section>
  );
}
