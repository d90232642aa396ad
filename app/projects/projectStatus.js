import { t } from '../../src/i18n';
import { PROJECT_STATUSES } from '../../src/shared/db/tables/projects';

const TONES = { active: 'info', on_hold: 'warning', completed: 'success', archived: 'neutral' };

export const projectPill = (status) => ({
  label: t(`projects.status.${status}`),
  tone: TONES[status],
});

export const statusChoices = PROJECT_STATUSES.map((value) => ({
  value,
  label: projectPill(value).label,
}));
