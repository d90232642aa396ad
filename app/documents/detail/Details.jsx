import { useNavigation } from '@react-navigation/native';
import { numberOf } from '#invoicing/numbers.js';
import { Section, ValueRow } from '../../../components/ui';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import SignatureRow from './SignatureRow';

export default function Details({ document }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { client, project, estimate, lateFeePercent, signature } = document;
  const { dueDate } = document.settlement;
  return (
    <Section title={t('documents.details')}>
      <ValueRow
        label={t('clients.one')}
        value={client?.name}
        onPress={() => navigation.navigate('Client', { id: client.id })}
      />
      <ValueRow
        label={t('projects.one')}
        value={project?.name}
        onPress={() => navigation.navigate('Project', { id: project.id })}
      />
      <ValueRow
        label={t('documents.convert.from')}
        value={estimate && numberOf(estimate)}
        onPress={() => navigation.push('Document', { id: estimate.id })}
      />
      <ValueRow label={t('documents.issueDate')} value={format.day(document.issueDate)} />
      <ValueRow
        label={t('documents.paymentTerms')}
        value={t('documents.days', { count: document.termsDays })}
      />
      <ValueRow label={t('documents.dueDate')} value={dueDate && format.day(dueDate)} />
      <ValueRow
        label={t('documents.lateFeeRate')}
        value={Number(lateFeePercent) > 0 && `${format.decimalText(lateFeePercent)}%`}
      />
      <ValueRow stacked label={t('documents.notes')} value={document.notes} />
      {signature && <SignatureRow label={t('documents.signature.yours')} file={signature} />}
    </Section>
  );
}
