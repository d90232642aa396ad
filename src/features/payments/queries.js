import { keepPreviousData } from '@tanstack/react-query';
import { useLocalPages, useLocalQuery } from '../../shared/query/hooks';
import { useStore } from '../../shared/query/storeContext';
import {
  listLedger,
  readLedgerState,
  readLedgerTotals,
  readMoneySummary,
  readSettlement,
} from './api';

const KEEP = { placeholderData: keepPreviousData };

export const useSettlement = (id) => useLocalQuery('settlement', id, readSettlement);

export const useLedgerPages = (filter) => useLocalPages('ledger', filter, listLedger);

export const useLedgerTotals = (filter) =>
  useLocalQuery('ledgerTotals', filter, readLedgerTotals, KEEP);

export const useLedgerState = () => useLocalQuery('ledgerState', null, readLedgerState);

export const useMoneySummary = () =>
  useLocalQuery('moneySummary', useStore().today(), readMoneySummary, KEEP);
