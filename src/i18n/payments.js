export const payments = {
  error: {
    future: 'The date cannot be in the future.',
    cardNumber: 'This looks like a full card number. Keep only the last four digits.',
    overSplit: 'The invoices are given more than this amount.',
    noFee: 'This invoice has no late fee to waive.',
  },
};
