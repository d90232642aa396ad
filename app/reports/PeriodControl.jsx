import { IconButton, Segments, Stack, Text } from '../../components/ui';
import { PERIOD_UNITS, resolvePeriod } from '../../src/features/reports/periods';
import { t } from '../../src/i18n';
import { useStore } from '../../src/shared/query/storeContext';

const UNITS = PERIOD_UNITS.map((value) => ({ value, label: t(`reports.unit.${value}`) }));

export default function PeriodControl({ period, onChange }) {
  const { title } = resolvePeriod(period, useStore().today());
  const go = (by) => () => onChange({ ...period, back: period.back + by });
  return (
    <Stack gap="xs">
      <Segments
        label={t('reports.period')}
        options={UNITS}
        value={period.unit}
        onChange={(unit) => onChange({ unit, back: 0 })}
      />
      <Stack row justify="space-between">
        <IconButton icon="chevron-left" color="link" label={t('reports.earlier')} onPress={go(1)} />
        <Text role="status" variant="heading">
          {title}
        </Text>
        <IconButton
          icon="chevron-right"
          color="link"
          label={t('reports.later')}
          disabled={!period.back}
          onPress={go(-1)}
        />
      </Stack>
    </Stack>
  );
}
