import { keepPreviousData } from '@tanstack/react-query';
import { useLocalPages, useLocalQuery } from '../../shared/query/hooks';
import { evidenceByIds, listEvidence, listEvidenceIds, readEvidence } from './api';

const TILES_PER_PAGE = 60;

export const useEvidencePages = (filter) =>
  useLocalPages('evidencePages', filter, listEvidence, { limit: TILES_PER_PAGE });

export const useEvidenceIds = (filter, options) =>
  useLocalQuery('evidenceIds', filter, listEvidenceIds, options);

export const useEvidenceByIds = (ids) =>
  useLocalQuery('evidenceByIds', ids, evidenceByIds, { placeholderData: keepPreviousData });

export const useEvidence = (id) => useLocalQuery('evidence', id, readEvidence);
