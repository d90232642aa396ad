import { useLocalPages, useLocalQuery } from '../../shared/query/hooks';
import { listTaskTakers, listTasks } from './api';

export const useTaskPages = (projectId) => useLocalPages('tasks', { projectId }, listTasks);

export const useTaskTakers = (projectId) => useLocalQuery('taskTakers', projectId, listTaskTakers);
