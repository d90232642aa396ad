import { View } from 'react-native';
import { dayOf } from '#invoicing/dates.js';
import { Button, Meter, Row, Stack, Text } from '../../components/ui';
import { shareFile } from '../../lib/share';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { extensionOf } from '../../src/shared/media/localFiles';
import { localPathOf } from '../../src/shared/media/openFile';
import { fileToRescue } from '../../src/shared/media/uploadQueue';
import { useStore } from '../../src/shared/query/storeContext';
import { themed } from '../../theme';
import { sizeLabel } from './sizeLabel';
import RetryButton from './RetryButton';

const ICONS = { video: 'video', signature: 'edit-3' };

/** A photo or other file on its way up. One that was not sent says why, and can be retried or shared. */
export default function UploadRow({ upload }) {
  const styles = useStyles();
  const store = useStore();
  const format = useFormat();
  const { ownerId, kind, projectName, since, state, problem, bytes, sentBytes } = upload;
  const title = [t(`uploads.kind.${kind}`), projectName].filter(Boolean).join(' · ');

  async function share() {
    const file = await fileToRescue(store, ownerId);
    const name = `${title} ${dayOf(since)}.${extensionOf(file.mime)}`;
    await shareFile({ path: await localPathOf(store, file), name, mime: file.mime });
  }

  return (
    <View>
      <Row
        icon={ICONS[kind] ?? 'image'}
        title={title}
        detail={format.moment(since)}
        value={sizeLabel(bytes - sentBytes, store.locale)}
      />
      {state === 'uploading' && (
        <View style={styles.below}>
          <Meter value={sentBytes} max={bytes} label={title} />
        </View>
      )}
      {state === 'failed' && (
        <Stack style={styles.below}>
          <Text variant="small" color="danger">
            {t(`uploads.problem.${problem}`)}
          </Text>
          <Stack row>
            <RetryButton ownerId={ownerId} problem={problem} style={styles.button} />
            <Button
              variant="secondary"
              icon="share"
              title={t('common.share')}
              onPress={share}
              style={styles.button}
            />
          </Stack>
        </Stack>
      )}
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  below: { paddingHorizontal: space.lg, paddingBottom: space.md },
  button: { flex: 1 },
}));
