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
        title={t('portal.uploads.notSent')}
        footer={t('portal.uploads.notSentHint')}
      />
      <UploadList
        count={waiting}
        title={t('portal.uploads.waiting')}
        footer={t('portal.uploads.waitingHint', { size: sizeLabel(bytesLeft, store.locale) })}
      />
      <Section title={t('portal.uploads.data')} footer={t('portal.uploads.wifiOnlyHint')}>
        <SwitchRow
          icon="wifi"
          title={t('portal.uploads.wifiOnly')}
          value={wifiOnly}
          onChange={change.run}
        />
      </Section>
    </>
  );
}
