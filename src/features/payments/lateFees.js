import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { readSettlement } from './accounts';

const addEvent = (tx, { document }, kind, amount) =>
  tx.insert(
    'document_events',
    { documentId: document.id, kind, day: tx.today(), amount },
    { action: kind, label: document.number ?? document.provisionalNumber, amount },
  );

/**
 * Charges the pending late fee, if there is one. Call it as an invoice goes out and before writing
 * its `sent` event, since a draft that goes out for the first time is charged nothing. The fee
 * `shown` to the client stands, even if a payment arrived or midnight passed while it went out.
 */
export async function fixLateFee(tx, documentId, shown) {
  const settlement = await readSettlement(tx, documentId);
  const fee = settlement?.pendingLateFee && (shown ?? settlement.pendingLateFee);
  if (fee) await addEvent(tx, settlement, 'late_fee', fee);
}

/** Drops the fee for good, whether it is fixed or still pending. */
export const waiveLateFee = (store, documentId) =>
  store.write(async (tx) => {
    const settlement = await readSettlement(tx, documentId);
    const fee = settlement?.lateFee || settlement?.pendingLateFee;
    if (!fee) throw new Refusal(t('payments.error.noFee'));
    await addEvent(tx, settlement, 'waiver', fee);
  });
