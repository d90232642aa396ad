import { useNavigation } from '@react-navigation/native';
import { numberOf } from '#invoicing/numbers.js';
import { Button, Pill, Row, Section, Sheet } from '../../../components/ui';
import { attachEvidence } from '../../../src/features/documents/api';
import { useDocumentPages } from '../../../src/features/documents/queries';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import { useStore } from '../../../src/shared/query/storeContext';
import { documentPill } from '../../documents/documentStatus';
import { useNewDocument } from '../../documents/useNewDocument';

/** Puts evidence on a new invoice or estimate, or on one of its project's that can still be edited. */
export default function AttachSheet({ ids, projectId, onDone, onClose }) {
  const store = useStore();
  const format = useFormat();
  const navigation = useNavigation();
  const newDocument = useNewDocument();
  const { data: documents = [], isPending } = useDocumentPages({ projectId, status: 'open' });

  function starter(kind) {
    const { title, onPress } = newDocument(kind, { projectId, evidenceIds: ids.join(',') });
    return { title, onPress: () => onPress().then(onDone) };
  }

  async function addTo({ id }) {
    await attachEvidence(store, id, ids);
    onDone();
    navigation.navigate('Document', { id });
  }

  // The buttons must not jump under a finger when the list arrives.
  if (isPending) return null;
  return (
    <Sheet title={t('evidence.attach.title')} onClose={onClose}>
      <Button main icon="plus" {...starter('invoice')} />
      <Button variant="secondary" {...starter('estimate')} />
      {documents.length > 0 && (
        <Section title={t('evidence.attach.existing')}>
          {documents.map((document) => (
            <Row
              key={document.id}
              title={numberOf(document)}
              detail={`${format.day(document.issueDate)} · ${format.money(document.total)}`}
              right={<Pill {...documentPill(document.status)} />}
              onPress={() => addTo(document)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
