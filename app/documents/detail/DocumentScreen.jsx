import { StyleSheet } from 'react-native';
import { numberOf } from '#invoicing/numbers.js';
import {
  Button,
  LoadedScreen,
  Notice,
  ReadOnlyNotice,
  Screen,
  Section,
  Stack,
} from '../../../components/ui';
import { useDocument } from '../../../src/features/documents/queries';
import { useEvidenceByIds } from '../../../src/features/evidence/queries';
import { t } from '../../../src/i18n';
import { useWide } from '../../../theme';
import RefreshLookNotice from '../../branding/RefreshLookNotice';
import EvidenceStrip from '../../evidence/EvidenceStrip';
import PaymentsBlock from '../../payments/PaymentsBlock';
import PortalActions from '../../portal/PortalActions';
import PricedLines from '../PricedLines';
import ShareButton from '../ShareButton';
import Details from './Details';
import Endings from './Endings';
import SignoffSection from './SignoffSection';
import Summary from './Summary';
import { useUnlessReadOnly } from './useUnlessReadOnly';

function NumberNotice({ document: { number, previousNumber } }) {
  if (!number) {
    const message = t('documents.provisional.message');
    return <Notice icon="clock" title={t('documents.provisional.title')} message={message} />;
  }
  if (!previousNumber) return null;
  return <Notice message={t('documents.previousNumber', { number: previousNumber })} />;
}

function Evidence({ document: { evidenceIds } }) {
  if (!useEvidenceByIds(evidenceIds).data?.length) return null;
  return (
    <Section title={t('documents.evidence.title')}>
      <EvidenceStrip ids={evidenceIds} />
    </Section>
  );
}

/** Sign-off comes first on an estimate until it is approved; otherwise payments come first. */
function Parts({ document }) {
  const wide = useWide();
  const isPaymentNext = document.kind === 'invoice' || document.settlement.status === 'approved';
  const [Next, Later] = isPaymentNext
    ? [PaymentsBlock, SignoffSection]
    : [SignoffSection, PaymentsBlock];
  return (
    <Stack row={wide} gap="xl" align="stretch">
      <Stack gap="xl" style={wide && styles.major}>
        <Summary document={document} />
        <Next document={document} />
        <PricedLines document={document} />
        <Evidence document={document} />
      </Stack>
      <Stack gap="xl" style={wide && styles.minor}>
        <Later document={document} />
        <PortalActions document={document} />
        <Details document={document} />
        <Endings document={document} />
      </Stack>
    </Stack>
  );
}

export default function DocumentScreen({ navigation, route: { params } }) {
  const { id } = params;
  const wide = useWide();
  const query = useDocument(id);
  const unlessReadOnly = useUnlessReadOnly(query.data);
  const edit = {
    title: t('common.edit'),
    onPress: unlessReadOnly(() => navigation.navigate('EditDocument', { id })),
  };
  const footer = (
    <Stack row align="stretch" justify="flex-end">
      <Button
        main
        variant="secondary"
        title={t('documents.preview')}
        onPress={() => navigation.navigate('DocumentPreview', { id })}
        style={wide ? styles.fixed : styles.minor}
      />
      <ShareButton id={id} style={wide ? styles.fixed : styles.major} />
    </Stack>
  );

  return (
    <LoadedScreen title={t('documents.one')} query={query}>
      {(document) => (
        <Screen
          width="wide"
          title={numberOf(document)}
          action={document.settlement.editable && edit}
          footer={footer}
        >
          <ReadOnlyNotice document={document} />
          <NumberNotice document={document} />
          <RefreshLookNotice document={document} />
          <Parts document={document} />
        </Screen>
      )}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  major: { flex: 3 },
  minor: { flex: 2 },
  fixed: { minWidth: 180 },
});
