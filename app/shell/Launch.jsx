import { useQuery } from '@tanstack/react-query';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Button, CentredScreen } from '../../components/ui';
import { deviceParts } from '../../lib/device';
import { claimDatabase } from '../../lib/soleInstance';
import SessionProvider from '../../providers/SessionProvider';
import { t } from '../../src/i18n';
import { openDevice } from '../../src/shared/db/database';
import { messageOf } from '../../src/shared/feedback/feedback';
import { keys } from '../../src/shared/query/keys';
import AccountGate from '../auth/AccountGate';
import Workspace from './Workspace';

const launch = async (takeOver) =>
  (await claimDatabase({ takeOver })) ? openDevice(await deviceParts()) : null;

/** Opens the device's database behind the splash screen. */
export default function Launch({ fontsSettled }) {
  const [takeOver, setTakeOver] = useState(false);
  const {
    data: device,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: keys.device('launch', takeOver),
    queryFn: () => launch(takeOver),
    structuralSharing: false,
  });
  const ready = fontsSettled && !isPending;

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  if (!ready) return null;
  if (error) {
    return (
      <CentredScreen title={t('common.error.load')} message={messageOf(error)}>
        <Button main title={t('common.retry')} onPress={refetch} />
      </CentredScreen>
    );
  }
  if (!device) {
    return (
      <CentredScreen title={t('common.otherTab.title')} message={t('common.otherTab.message')}>
        <Button main title={t('common.otherTab.action')} onPress={() => setTakeOver(true)} />
      </CentredScreen>
    );
  }
  return (
    <SessionProvider device={device}>
      <AccountGate>
        <Workspace />
      </AccountGate>
    </SessionProvider>
  );
}
