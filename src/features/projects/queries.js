import { keepPreviousData } from '@tanstack/react-query';
import { useLocalPages, useLocalQuery } from '../../shared/query/hooks';
import { countProjects, listProjects, readProject } from './api';

export const useProjectPages = (filter) => useLocalPages('projects', filter, listProjects);

export const useProjectCount = (filter) =>
  useLocalQuery('projectCount', filter, countProjects, { placeholderData: keepPreviousData });

export const useProject = (id) => useLocalQuery('project', id, readProject);
