import { keepPreviousData } from '@tanstack/react-query';
import { useLocalPages, useLocalQuery } from '../../shared/query/hooks';
import { useStore } from '../../shared/query/storeContext';
import { readAccount, readEntry, readTarget } from './accounts';
import { listLedger, readLedgerState, readLedgerTotals, readMoneySummary } from './ledger';
import { receiptPaper } from './receipt';
import { readPaymentStart } from './record';
import { statementPaper } from './statement';

const KEEP = { placeholderData: keepPreviousData };
// An account is large and holds a Map, so it is replaced whole and not compared.
const WHOLE = { structuralSharing: false };

export const useTarget = (documentId) => useLocalQuery('target', documentId, readTarget, WHOLE);

export const useAccount = (clientId) =>
  useLocalQuery('clientAccount', clientId, readAccount, { ...WHOLE, enabled: Boolean(clientId) });

export const useEntry = (id) => useLocalQuery('entry', id, readEntry, WHOLE);

export const usePaymentStart = (params) =>
  useLocalQuery('paymentStart', params, readPaymentStart, WHOLE);

export const useLedgerPages = (filter) => useLocalPages('ledger', filter, listLedger);

export const useLedgerTotals = (filter) =>
  useLocalQuery('ledgerTotals', filter, readLedgerTotals, KEEP);

export const useLedgerState = () => useLocalQuery('ledgerState', null, readLedgerState);

export const useMoneySummary = () =>
  useLocalQuery('moneySummary', useStore().today(), readMoneySummary, KEEP);

export const useReceipt = (id) => useLocalQuery('receipt', id, receiptPaper);

export const useStatement = (params) => useLocalQuery('statement', params, statementPaper, KEEP);
