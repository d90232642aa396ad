import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row, Section } from '../../components/ui';
import { shareToPortal } from '../../src/features/portal/api';
import { t } from '../../src/i18n';
import { offerUpgrade } from '../../src/shared/feedback/feedback';
import { useAction } from '../../src/shared/feedback/useAction';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import { useTheme } from '../../theme';
import EmailSheet from './EmailSheet';
import LinkSheet from './LinkSheet';

/** "Share to portal" and "E-mail" for a document from `readDocument`. A void one gets neither. */
export default function PortalActions({ document }) {
  const store = useStore();
  const { colors } = useTheme();
  const locked = !useAccess().syncs;
  const [link, setLink] = useState(null);
  const [writing, setWriting] = useState(false);
  const sharing = useAction(async () => setLink(await shareToPortal(store, document.id)));
  if (document.settlement.status === 'void') return null;

  return (
    <>
      <Section title={t('portal.title')} footer={t('portal.hint')}>
        <Row
          icon="link"
          title={t('portal.share')}
          locked={locked}
          right={sharing.busy ? <ActivityIndicator aria-hidden color={colors.link} /> : null}
          onPress={sharing.run}
        />
        <Row
          icon="mail"
          title={t('portal.email')}
          locked={locked}
          onPress={() => (locked ? offerUpgrade('sync') : setWriting(true))}
        />
      </Section>
      {link && (
        <LinkSheet
          document={document}
          link={link}
          onChange={setLink}
          onClose={() => setLink(null)}
        />
      )}
      {writing && <EmailSheet document={document} onClose={() => setWriting(false)} />}
    </>
  );
}
