import { useNavigation } from '@react-navigation/native';
import { Icon, Row, Section, ValueRow } from '../../../components/ui';
import { signoffProblem } from '../../../src/features/documents/rules';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import SignatureRow from './SignatureRow';
import { useUnlessReadOnly } from './useUnlessReadOnly';

const MARKS = {
  approved: { name: 'check-circle', color: 'success' },
  declined: { name: 'x-circle', color: 'danger' },
};

/** The client's answer or, until there is one, the way to take it in person. */
export default function SignoffSection({ document }) {
  const navigation = useNavigation();
  const format = useFormat();
  const unlessReadOnly = useUnlessReadOnly(document);
  const { id, settlement, clientSignature } = document;
  const { signoff } = settlement;
  if (!signoff && signoffProblem(settlement)) return null;
  return (
    <Section title={t('documents.signoff.title')}>
      {signoff ? (
        <Row
          left={<Icon {...MARKS[signoff.decision]} />}
          title={t(`documents.signoff.${signoff.decision}`, { name: signoff.signerName })}
          detail={`${t(`documents.signoff.channel.${signoff.channel}`)} · ${format.moment(signoff.signedAt)}`}
        />
      ) : (
        <Row
          icon="edit-3"
          title={t('documents.signoff.action')}
          detail={t('documents.signoff.detail')}
          label={t('documents.signoff.action')}
          onPress={unlessReadOnly(() => navigation.navigate('SignDocument', { id }))}
        />
      )}
      {signoff?.comment && (
        <ValueRow stacked label={t('documents.signoff.comment')} value={signoff.comment} />
      )}
      {clientSignature && (
        <SignatureRow label={t('documents.signoff.signature')} file={clientSignature} />
      )}
    </Section>
  );
}
