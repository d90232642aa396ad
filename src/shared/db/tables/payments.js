import { cents, day, id, json, name, note, oneOf, required, text } from '../columns';

export const PAYMENT_METHODS = ['cash', 'check', 'card', 'bank_transfer'];

/** What the ledger works out for each document, cached on its row for lists and reports. */
export const settledColumns = {
  status: text(20),
  dueDate: day,
  total: cents,
  paid: cents,
  balance: cents,
};

export const paymentTables = {
  payments: {
    audience: 'admin',
    mode: 'append',
    columns: {
      kind: required(oneOf('payment', 'reversal', 'refund', 'write_off', 'credit')),
      clientId: required(id),
      documentId: id,
      // Always above zero; `kind` gives the direction.
      amount: required(cents),
      method: oneOf(...PAYMENT_METHODS),
      paidOn: required(day),
      reference: name,
      note,
      reason: text(40),
      // What the method needs, such as the bank or the card's last four digits.
      detail: json,
      // Entries saved together, such as one check across three invoices, share this.
      groupId: required(id),
      // The entry that this one corrects.
      targetId: id,
    },
    label: () => null,
    indexes: ['(clientId)', '(documentId)'],
  },
};
