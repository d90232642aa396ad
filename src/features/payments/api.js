export { readAccount, readSettlement } from './accounts';
export { fixLateFee, waiveLateFee } from './lateFees';
export { recordPayment } from './record';
