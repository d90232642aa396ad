import { Platform } from 'react-native';
import { dayOf } from '#invoicing/dates.js';
import { numberOf } from '#invoicing/numbers.js';
import { ButtonPair, Card, Sheet, Text } from '../../components/ui';
import { shareText } from '../../lib/share';
import { shareToPortal } from '../../src/features/portal/api';
import { t } from '../../src/i18n';
import { ask, toast } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { useStore } from '../../src/shared/query/storeContext';
import AwaitedNotice from './AwaitedNotice';

export default function LinkSheet({ document, link, onChange, onClose }) {
  const store = useStore();
  const format = useFormat();

  async function send() {
    if ((await shareText(link.url)) === 'copied') toast(t('portal.link.copied'));
  }

  async function replace() {
    const agreed = await ask({
      title: t('portal.link.replaceTitle'),
      message: t('portal.link.replaceMessage'),
      action: t('portal.link.replaceAction'),
      destructive: true,
    });
    if (!agreed) return;
    onChange(await shareToPortal(store, document.id, { reissue: true }));
    toast(t('portal.link.replaced'));
  }

  const buttons = (
    <ButtonPair
      cancel={{ title: t('portal.link.replace'), onPress: replace }}
      action={{
        title: t(Platform.OS === 'web' ? 'portal.link.copy' : 'portal.link.send'),
        onPress: send,
      }}
    />
  );
  const day = format.day(dayOf(link.expiresAt));
  return (
    <Sheet title={t('portal.link.title')} onClose={onClose} footer={buttons}>
      <Text color="secondary" align="center">
        {t('portal.link.lasts', { number: numberOf(document), day })}
      </Text>
      <Card padded>
        <Text variant="small" selectable>
          {link.url}
        </Text>
      </Card>
      <AwaitedNotice document={document} />
    </Sheet>
  );
}
