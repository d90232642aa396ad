import { useNavigation } from '@react-navigation/native';
import { numberOf } from '#invoicing/numbers.js';
import { Pill, Row, Section } from '../../components/ui';
import { useDocumentPages } from '../../src/features/documents/queries';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { documentPill } from './documentStatus';
import { useNewDocument } from './useNewDocument';

export default function ClientDocuments({ client }) {
  const navigation = useNavigation();
  const format = useFormat();
  const newDocument = useNewDocument();
  const theirs = { clientId: client.id };
  const { data: documents, hasNextPage, fetchNextPage } = useDocumentPages(theirs, { limit: 10 });
  return (
    <Section title={t('documents.title')}>
      {documents?.map((document) => (
        <Row
          key={document.id}
          title={numberOf(document)}
          detail={`${format.money(document.total)} · ${format.day(document.issueDate)}`}
          right={<Pill {...documentPill(document.status)} />}
          onPress={() => navigation.push('Document', { id: document.id })}
        />
      ))}
      {hasNextPage && (
        <Row icon="chevron-down" color="link" title={t('documents.more')} onPress={fetchNextPage} />
      )}
      <Row icon="plus" color="link" {...newDocument('invoice', theirs)} />
      <Row icon="plus" color="link" {...newDocument('estimate', theirs)} />
    </Section>
  );
}
