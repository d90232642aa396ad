import { useState } from 'react';
import { View } from 'react-native';
import { useStatement } from '../../../src/features/payments/queries';
import { t } from '../../../src/i18n';
import { themed } from '../../../theme';
import PeriodChips from '../PeriodChips';
import PaperScreen from './PaperScreen';

export default function StatementScreen({ route }) {
  const styles = useStyles();
  const [period, setPeriod] = useState('all');
  const statement = useStatement({ clientId: route.params.clientId, period });
  return (
    <PaperScreen title={t('payments.statement.title')} query={statement}>
      <View style={styles.periods}>
        <PeriodChips value={period} onChange={setPeriod} />
      </View>
    </PaperScreen>
  );
}

const useStyles = themed(({ space }) => ({
  periods: { paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
