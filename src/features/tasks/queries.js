import { useLocalPages, useLocalQuery } from '../../shared/query/hooks';
import { listAssignableMembers, listTasks } from './api';

export const useTaskPages = (projectId) => useLocalPages('tasks', { projectId }, listTasks);

export const useAssignableMembers = (projectId) =>
  useLocalQuery('assignableMembers', projectId, listAssignableMembers);
