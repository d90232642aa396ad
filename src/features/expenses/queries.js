import { keepPreviousData } from '@tanstack/react-query';
import { useLocalPages, useLocalQuery } from '../../shared/query/hooks';
import { hasExpenses, listExpenses, readExpense, readExpenseTotals } from './api';

export const useExpensePages = (filter) => useLocalPages('expenses', filter, listExpenses);

export const useExpenseTotals = (filter) =>
  useLocalQuery('expenseTotals', filter, readExpenseTotals, { placeholderData: keepPreviousData });

export const useHasExpenses = () => useLocalQuery('hasExpenses', null, hasExpenses);

export const useExpense = (id) => useLocalQuery('expense', id, readExpense);
