import { useLocalQuery } from '../../shared/query/hooks';
import { currentLook, looksDated, readProfile } from './api';

export const useLook = () => useLocalQuery('look', null, currentLook);

export const useProfile = () => useLocalQuery('businessProfile', null, readProfile);

export const useLooksDated = (documentId) => useLocalQuery('looksDated', documentId, looksDated);
