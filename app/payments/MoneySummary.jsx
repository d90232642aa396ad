import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Card, Notice } from '../../components/ui';
import { useMoneySummary } from '../../src/features/payments/queries';
import { t } from '../../src/i18n';
import { messageOf } from '../../src/shared/feedback/feedback';
import { useStore } from '../../src/shared/query/storeContext';
import FigureRow from './FigureRow';

const COLORS = { outstanding: 'text', overdue: 'danger', received: 'success' };

/** Outstanding, overdue and received this month. Tapping one calls `onPick` with its name. */
export default function MoneySummary({ onPick }) {
  const { data, error, refetch } = useMoneySummary();
  const month = format(parseISO(useStore().today()), 'MMM');
  if (error) return <Notice tone="danger" message={messageOf(error)} onPress={refetch} />;
  const figures = Object.entries(COLORS).map(([name, color]) => ({
    label: t(`payments.summary.${name}`, { month }),
    cents: data?.[name],
    color,
    onPress: () => onPick(name),
  }));
  return (
    <Card>
      <FigureRow figures={figures} />
    </Card>
  );
}
