import { Card, Stack, Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { useWide } from '../../theme';

function figuresOf({ received, revenue, tax, profitAndLoss }) {
  if (!profitAndLoss) return { received, tax };
  const { expenses, profit } = profitAndLoss;
  return { revenue, expenses, [profit < 0 ? 'loss' : 'profit']: profit, tax };
}

const COLORS = { profit: 'success', loss: 'danger' };

export default function Figures({ report }) {
  const format = useFormat();
  const isWide = useWide();
  const figures = Object.entries(figuresOf(report));
  const longest = Math.max(...figures.map(([, cents]) => format.money(cents).length));
  const isSingleColumn = !isWide && longest > 11;
  const tile = { flexGrow: 1, flexBasis: isSingleColumn ? '100%' : '40%', paddingRight: 0 };
  return (
    <Stack row wrap gap="sm" align="stretch">
      {figures.map(([name, cents]) => (
        <Card key={name} padded accessible style={tile}>
          <Text variant="small" color="secondary">
            {t(`reports.${name}`)}
          </Text>
          <Text
            figures
            variant={longest > 8 ? 'heading' : 'title'}
            weight="bold"
            color={cents ? COLORS[name] : undefined}
          >
            {format.money(cents)}
          </Text>
        </Card>
      ))}
    </Stack>
  );
}
