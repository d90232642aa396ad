import { Section, SwitchRow } from '../../components/ui';
import { t } from '../../src/i18n';
import { useAction } from '../../src/shared/feedback/useAction';
import { setWifiOnly } from '../../src/shared/media/uploadQueue';
import { useStore } from '../../src/shared/query/storeContext';
import { useUploadCounts, useWifiOnly } from './queries';
import { sizeLabel } from './sizeLabel';
import UploadList from './UploadList';

/** The Sync screen's sections on files: those not sent, those waiting, and the Wi-Fi switch. */
export default function UploadsSection() {
  const store = useStore();
  const { waiting, failed, bytesLeft } = useUploadCounts();
  const wifiOnly = useWifiOnly();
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
    </>
  );
}
