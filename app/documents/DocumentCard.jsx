import { useNavigation } from '@react-navigation/native';
import { numberOf } from '#invoicing/numbers.js';
import { ListCard, ListColumns } from '../../components/ui';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { useStore } from '../../src/shared/query/storeContext';
import { documentPill, dueNote } from './documentStatus';

const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** The dashboard's headings above a list of these cards. */
export function DocumentColumns() {
  return (
    <ListColumns
      title={t('clients.one')}
      details={[t('documents.numberAndProject')]}
      note={t('documents.date')}
      amount={t('documents.totals.total')}
      pill={t('documents.statusLabel')}
    />
  );
}

/** A row of `listDocuments`, which opens the document. */
export default function DocumentCard({ document }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, status, total, balance } = document;
  const due = dueNote(document, useStore().today(), format);
  const dateLine = joined(
    due?.text ?? format.day(document.issueDate),
    document.converted && t('documents.invoiced'),
  );
  const balanceLine = t('documents.owed', { amount: format.money(balance) });
  return (
    <ListCard
      title={document.clientName}
      pill={documentPill(status)}
      details={[joined(numberOf(document), document.projectName)]}
      note={due && balance !== total ? `${dateLine}\n${balanceLine}` : dateLine}
      noteColor={due?.color}
      amount={format.money(total)}
      amountColor={status === 'void' ? 'secondary' : undefined}
      onPress={() => navigation.push('Document', { id })}
    />
  );
}
