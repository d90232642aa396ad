import { useLocalPages, useLocalQuery } from '../../shared/query/hooks';
import { listItems, listSiteStock, readItem } from './api';
import { listMoves } from './moves';

export const useItemPages = (search) => useLocalPages('items', { search }, listItems);

export const useItem = (id) => useLocalQuery('item', id, readItem);

export const useSiteStockPages = (projectId) =>
  useLocalPages('siteStock', { projectId }, listSiteStock);

export const useMovePages = (itemId) => useLocalPages('stockMoves', { itemId }, listMoves);
