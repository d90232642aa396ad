import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Card, Icon, Meter, Stack, Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { messageOf, offerUpgrade } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { useStore } from '../../src/shared/query/storeContext';
import { hasServer } from '../../src/shared/sync/syncOnce';
import { themed, useTheme } from '../../theme';
import { useSyncState } from './useSyncState';

function hintOf(store, { state, failure }) {
  if (state === 'off') return t(hasServer(store) ? 'sync.hint.free' : 'sync.hint.noServer');
  if (state === 'failed') return `${messageOf(failure)} ${t('sync.hint.failed')}`;
  return ['offline', 'unreachable', 'signedOut'].includes(state) && t(`sync.hint.${state}`);
}

function MainAction({ state, syncing, syncNow }) {
  const navigation = useNavigation();
  if (state === 'off') {
    return <Button icon="lock" title={t('sync.upgrade')} onPress={() => offerUpgrade('sync')} />;
  }
  if (state === 'signedOut') {
    return <Button title={t('sync.signIn')} onPress={() => navigation.navigate('SignInAgain')} />;
  }
  // The card itself shows a failure.
  return (
    <Button icon="refresh-cw" title={t('sync.now')} busy={syncing} onPress={() => void syncNow()} />
  );
}

export default function StatusCard() {
  const styles = useStyles();
  const store = useStore();
  const format = useFormat();
  const sync = useSyncState();
  const { lastSync } = sync;
  const { text, tint } = useTheme().tones[sync.tone];
  const hint = hintOf(store, sync);

  return (
    <Card padded style={styles.card}>
      <Stack row role="status">
        <View style={[styles.badge, { backgroundColor: tint }]}>
          <Icon name={sync.icon} size={24} color={text} />
        </View>
        <Stack grow gap="none">
          <Text variant="heading">{sync.title}</Text>
          {sync.state !== 'off' && (
            <Text variant="small" color="secondary">
              {lastSync ? t('sync.last', { when: format.moment(lastSync) }) : t('sync.never')}
            </Text>
          )}
        </Stack>
      </Stack>
      {sync.state === 'loading' && <Meter value={sync.progress} max={1} label={sync.title} />}
      {Boolean(hint) && <Text color="secondary">{hint}</Text>}
      {hasServer(store) && <MainAction {...sync} />}
    </Card>
  );
}

const useStyles = themed(({ radius, size, space }) => ({
  card: { paddingVertical: space.lg, gap: space.lg },
  badge: {
    width: size.row,
    height: size.row,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
