export { readAccount, readSettlement } from './accounts';
export { applyCredit, markReviewed, reversePayment, writeOff } from './corrections';
export { fixLateFee, waiveLateFee } from './lateFees';
export { listLedger, readLedgerState, readLedgerTotals, readMoneySummary } from './ledger';
export { correctPayment, planPayment, recordPayment } from './record';
export { planRefund, refundCredit, refundPayment, refundable } from './refunds';
