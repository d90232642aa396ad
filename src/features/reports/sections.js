// Each report in words, for the screen and the PDF alike: `{ title, note, chart, rows }`. A row is
// `{ label, amount, strong, nested }`, and a chart is what `barChart` takes.
import { t } from '../../i18n';

const row = (name, amount, strong = false) => ({ label: t(`reports.${name}`), amount, strong });
const series = (name, values) => ({ name: t(`reports.${name}`), values });
const pluck = (list, key) => list.map((each) => each[key]);

export function profitSection({ revenue, slices, profitAndLoss }) {
  const { expenses, profit, bySlice, byCategory } = profitAndLoss;
  return {
    title: t('reports.profitAndLoss'),
    note: t('reports.profitNote'),
    chart: {
      labels: pluck(slices, 'label'),
      series: [series('revenue', pluck(slices, 'revenue')), series('expenses', bySlice)],
    },
    rows: [
      row('revenue', revenue, true),
      row('expenses', expenses, true),
      ...byCategory.map(({ category, amount }) => ({
        label: t(`expenses.category.${category}`),
        amount,
        nested: true,
      })),
      row(profit < 0 ? 'loss' : 'profit', profit, true),
    ],
  };
}

export const taxSection = (
  { slices, received, revenue, tax, held, excess, heldAtEnd },
  format,
) => ({
  title: t('reports.taxTitle'),
  note: t(heldAtEnd ? 'reports.taxNoteHeld' : 'reports.taxNote', { held: format.money(heldAtEnd) }),
  chart: { labels: pluck(slices, 'label'), series: [series('tax', pluck(slices, 'tax'))] },
  rows: [
    row('revenue', revenue),
    row('tax', tax, true),
    ...[row('held', held), row('excess', 0 - excess)].filter(({ amount }) => amount),
    row('received', received, true),
  ],
});

export function agingSection({ today, buckets, balance }, format) {
  return {
    title: t('reports.aging'),
    note: t('reports.agingNote', { today: format.day(today) }),
    chart: {
      labels: buckets.map(({ bucket }) => t(`reports.bucketShort.${bucket}`)),
      series: [series('owed', pluck(buckets, 'balance'))],
    },
    rows: [
      ...buckets.map(({ bucket, count, ...owed }) => ({
        ...row(`bucket.${bucket}`, owed.balance),
        ...(count && { bucket, detail: t('reports.invoices', { count }) }),
      })),
      row('owed', balance, true),
    ],
  };
}
