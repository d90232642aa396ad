import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { numberOf } from '#invoicing/numbers.js';
import { Button, Card, Pill, Stack, Text } from '../../../components/ui';
import { convertEstimate } from '../../../src/features/documents/api';
import { t } from '../../../src/i18n';
import { toast } from '../../../src/shared/feedback/feedback';
import { useFormat } from '../../../src/shared/format/useFormat';
import { useStore } from '../../../src/shared/query/storeContext';
import { documentPill, dueNote } from '../documentStatus';

/** Takes an approved estimate to its invoice, making that the first time. */
function InvoiceButton({ estimate: { id, invoice } }) {
  const store = useStore();
  const navigation = useNavigation();

  async function convert() {
    const made = await convertEstimate(store, id);
    if (!invoice) toast(t('documents.convert.done'));
    navigation.push('Document', { id: made.id });
  }

  const look = invoice
    ? { variant: 'secondary', title: t('documents.convert.open', { number: numberOf(invoice) }) }
    : { variant: 'success', title: t('documents.convert.action') };
  return <Button icon="file-text" onPress={convert} style={styles.action} {...look} />;
}

/** Who the document is for, where it stands and the figure that matters now. */
export default function Summary({ document }) {
  const format = useFormat();
  const { settlement } = document;
  const { status, owing, balance, total } = settlement;
  const due = dueNote(settlement, useStore().today(), format);
  return (
    <Card padded>
      <Stack row align="flex-start">
        <Text variant="heading" style={styles.client}>
          {document.client?.name}
        </Text>
        <Pill {...documentPill(status)} />
      </Stack>
      <Text variant="small" color="secondary">
        {t(owing ? 'documents.totals.balance' : `documents.${document.kind}.total`)}
      </Text>
      <Text
        figures
        variant="large"
        color={status === 'void' ? 'secondary' : 'text'}
        style={status === 'void' && styles.struck}
      >
        {format.money(owing ? balance : total)}
      </Text>
      {due && (
        <Text variant="small" weight="medium" color={due.color}>
          {due.text}
        </Text>
      )}
      {(status === 'approved' || document.invoice) && <InvoiceButton estimate={document} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  client: { flex: 1, minWidth: 0 },
  struck: { textDecorationLine: 'line-through' },
  action: { marginTop: 8, marginBottom: 4 },
});
