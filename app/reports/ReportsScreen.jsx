import { useState } from 'react';
import { Card, Loaded, Row, Screen } from '../../components/ui';
import { sharePdf } from '../../lib/pdf';
import { useAging, usePeriodReport } from '../../src/features/reports/queries';
import { reportPaper } from '../../src/features/reports/reportPaper';
import { agingSection, profitSection, taxSection } from '../../src/features/reports/sections';
import { t } from '../../src/i18n';
import { offerUpgrade } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import Figures from './Figures';
import PeriodControl from './PeriodControl';
import ReportSection from './ReportSection';

export default function ReportsScreen() {
  const store = useStore();
  const format = useFormat();
  const analytics = useAccess().has('analytics');
  const [period, setPeriod] = useState({ unit: 'month', back: 0 });
  const periodReport = usePeriodReport(period);
  const aging = useAging();
  const exportPdf = {
    title: t('reports.export'),
    icon: analytics ? null : 'lock',
    onPress: async () => sharePdf(await reportPaper(store, period)),
  };

  return (
    <Screen title={t('common.menu.Reports')} action={exportPdf}>
      <PeriodControl period={period} onChange={setPeriod} />
      <Loaded query={periodReport}>
        {(report) => (
          <>
            <Figures report={report} />
            {report.profitAndLoss ? (
              <ReportSection {...profitSection(report)} />
            ) : (
              <Card>
                <Row
                  locked
                  icon="trending-up"
                  title={t('reports.locked')}
                  onPress={() => offerUpgrade('analytics')}
                />
              </Card>
            )}
            <ReportSection {...taxSection(report, format)} />
          </>
        )}
      </Loaded>
      <Loaded query={aging}>{(owed) => <ReportSection {...agingSection(owed, format)} />}</Loaded>
    </Screen>
  );
}
