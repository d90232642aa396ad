import { keepPreviousData } from '@tanstack/react-query';
import { useLocalQuery } from '../../shared/query/hooks';
import { listMembers, readMember, readSeats } from './api';
import { listAssignedProjectIds, listAssignedProjects, readCrews } from './assignments';
import { listLeftovers } from './leftovers';

const STEADY = { placeholderData: keepPreviousData };

const assignable = (members) =>
  members.filter(({ role, status }) => role === 'field' && status !== 'removed');

export const useMembers = (search) => useLocalQuery('team', { search }, listMembers, STEADY);

/** The field workers, joined or invited. Admins see every project and need no assigning. */
export const useWorkers = () => useLocalQuery('team', {}, listMembers, { select: assignable });

export const useMember = (id) => useLocalQuery('teamMember', id, readMember);

export const useSeats = () => useLocalQuery('seats', null, readSeats);

export const useCrews = (projectIds) => useLocalQuery('crews', projectIds, readCrews, STEADY);

export const useAssignedProjects = (memberId, limit) =>
  useLocalQuery('assignedProjects', { memberId, limit }, listAssignedProjects, STEADY);

export const useAssignedProjectIds = (memberId) =>
  useLocalQuery('assignedProjectIds', memberId, listAssignedProjectIds);

export const useLeftovers = () => useLocalQuery('leftovers', null, listLeftovers);
