import { t } from '../../src/i18n';

export const stageChoices = ['before', 'during', 'after'].map((value) => ({
  value,
  label: t(`evidence.stage.${value}`),
}));

export const stageChoicesOrNone = [...stageChoices, { value: null, label: t('common.none') }];

export const filterChoices = [
  { value: null, label: t('common.all') },
  ...stageChoices,
  { value: 'video', label: t('evidence.videos') },
];

export function clipTime(seconds) {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export const captionOf = ({ stage, note }) =>
  [stage && t(`evidence.stage.${stage}`), note].filter(Boolean).join(' · ');

/** What a screen reader says for a picture, such as "Photo, 2:05 PM, Before, 2 marks, Split ridge cap". */
export const spokenName = ({ type, capturedAt, stage, annotations, note }, format) =>
  [
    t(`evidence.type.${type}`),
    format.time(capturedAt),
    stage && t(`evidence.stage.${stage}`),
    annotations.length && t('evidence.marks', { count: annotations.length }),
    note?.slice(0, 80),
  ]
    .filter(Boolean)
    .join(', ');
