import { useLocalPages, useLocalQuery } from '../../shared/query/hooks';
import { listClients, readClient } from './api';

export const useClientPages = (filter) => useLocalPages('clients', filter, listClients);

export const useClientRecord = (id) => useLocalQuery('client', id, readClient);
