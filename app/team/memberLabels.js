import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { MAX_PROJECT_COUNT, nameOf } from '../../src/features/team/api';
import { t } from '../../src/i18n';

const A_MOMENT_MS = 2 * 60_000;

export const rolePill = (role) => ({
  label: t(`team.role.${role}`),
  tone: role === 'admin' ? 'info' : 'success',
  outlined: true,
});

/** A member as an option of a picker. */
export const memberChoice = (member) => ({
  value: member.id,
  label: nameOf(member),
  detail: [member.status === 'invited' && t('team.crew.invited'), member.name && member.email]
    .filter(Boolean)
    .join(' · '),
});

export function formatProjectCount({ role, projectCount }) {
  if (role === 'admin') return t('team.member.allProjects');
  return projectCount > MAX_PROJECT_COUNT
    ? t('team.member.projectsOverMax', { max: MAX_PROJECT_COUNT })
    : t('team.member.projects', { count: projectCount });
}

export const ago = (instant, now) =>
  Date.parse(now) - Date.parse(instant) < A_MOMENT_MS
    ? t('team.member.justNow')
    : formatDistanceStrict(instant, now, { addSuffix: true });
