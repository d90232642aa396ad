import { Notice } from '../../components/ui';
import { refreshLook } from '../../src/features/branding/api';
import { useLooksDated } from '../../src/features/branding/queries';
import { t } from '../../src/i18n';
import { ask, toast } from '../../src/shared/feedback/feedback';
import { useStore } from '../../src/shared/query/storeContext';

/** Offers today's look and business details to a document that was sent with others. */
export default function RefreshLookNotice({ document }) {
  const store = useStore();
  const { data: dated } = useLooksDated(document.id);
  if (!dated) return null;

  async function refresh() {
    const agreed = await ask({
      title: t('branding.refresh.title'),
      message: t('branding.refresh.question'),
      action: t('branding.refresh.action'),
    });
    if (!agreed) return;
    await refreshLook(store, document.id);
    toast(t('branding.refresh.done'));
  }

  return (
    <Notice
      tone="neutral"
      icon="refresh-cw"
      message={t('branding.refresh.notice')}
      onPress={refresh}
    />
  );
}
