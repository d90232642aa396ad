import { t } from '../../i18n';

const wordOnly = (text) => text.replace(/\W/g, '');

/** An activity entry as a plain sentence, for the member `memberId` to read. */
export function sentenceOf(
  { createdBy, actorName, entityType, action, label, amount },
  { memberId, money },
) {
  const [table, verb] = [wordOnly(entityType), wordOnly(action)];
  const scopes = [
    !createdBy && `clientDid.${verb}`,
    `did.${table}.${verb}`,
    `did.${table}.other`,
    'did.other',
  ];
  const [first, ...defaults] = scopes
    .filter(Boolean)
    .map((scope) => ({ scope: `activity.${scope}` }));
  const teammate = createdBy === memberId ? t('common.you') : (actorName ?? t('common.teammate'));
  const deed = t(first.scope, { defaults, label: label ?? '', amount: money(amount ?? 0) });
  return `${createdBy ? teammate : t('activity.client')} ${deed}`;
}
