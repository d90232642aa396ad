import { Row, Section, SwitchRow } from '../../components/ui';
import { t } from '../../src/i18n';
import { useAction } from '../../src/shared/feedback/useAction';
import { clearDownloads } from '../../src/shared/media/downloads';
import { setWifiOnly } from '../../src/shared/media/uploadQueue';
import { useStore } from '../../src/shared/query/storeContext';
import { useDownloadedBytes, useUploadCounts, useWifiOnly } from './queries';
import { sizeLabel } from './sizeLabel';
import UploadList from './UploadList';

/** The Sync screen's sections on files: those not sent, those waiting, Wi-Fi and downloads. */
export default function UploadsSection() {
  const store = useStore();
  const { waiting, failed, bytesLeft } = useUploadCounts();
  const wifiOnly = useWifiOnly();
  const downloaded = useDownloadedBytes();
  const change = useAction((on) => setWifiOnly(store, on));
  return (
    <>
      <UploadList
        failed
        count={failed}
        title={t('uploads.notSent')}
        footer={t('uploads.notSentHint')}
      />
      <UploadList
        count={waiting}
        title={t('uploads.waiting')}
        footer={t('uploads.waitingHint', { size: sizeLabel(bytesLeft, store.locale) })}
      />
      <Section title={t('uploads.data')} footer={t('uploads.wifiOnlyHint')}>
        <SwitchRow
          icon="wifi"
          title={t('uploads.wifiOnly')}
          value={wifiOnly}
          onChange={change.run}
        />
      </Section>
      {downloaded > 0 && (
        <Section title={t('uploads.storage')} footer={t('uploads.clearHint')}>
          <Row
            color="link"
            icon="trash-2"
            title={t('uploads.clear')}
            value={sizeLabel(downloaded, store.locale)}
            onPress={() => clearDownloads(store)}
          />
        </Section>
      )}
    </>
  );
}
