import { METHOD_LABELS, PAYMENT_METHODS } from '#invoicing/ledger/labels.js';

export const METHOD_ICONS = {
  cash: 'dollar-sign',
  check: 'edit-3',
  card: 'credit-card',
  bank_transfer: 'repeat',
};

export const methodChoices = PAYMENT_METHODS.map((value) => ({
  value,
  label: METHOD_LABELS[value],
  icon: METHOD_ICONS[value],
}));
