import { dayOf } from '#invoicing/dates.js';
import { ListCard } from '../../components/ui';
import { nameOf } from '../../src/features/team/api';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import { ago, formatProjectCount, rolePill } from './memberLabels';

function noteOf({ state, readOnly, mailProblem, lastSyncAt, inviteExpiresAt }, format, now) {
  const warning = (note) => ({ note, noteColor: 'warning' });
  if (state === 'removed') return { note: t('team.member.former') };
  if (state === 'active') {
    const note = lastSyncAt
      ? t('team.member.synced', { when: ago(lastSyncAt, now) })
      : t('team.member.neverSynced');
    return readOnly ? warning(`${t('team.member.readOnly')} · ${note}`) : { note };
  }
  const day = format.day(dayOf(inviteExpiresAt));
  if (state === 'expired') return warning(t('team.member.expired', { day }));
  return mailProblem
    ? warning(t('team.member.notMailed'))
    : { note: t('team.member.expires', { day }) };
}

export default function MemberCard({ member, onPress }) {
  const store = useStore();
  const format = useFormat();
  const { syncs } = useAccess();
  const name = nameOf(member);
  const current = member.status !== 'removed';
  // On a plan without sync, lastSyncAt is only the last plan check and would imply a backup.
  const hasNote = syncs || member.state !== 'active' || member.readOnly;
  return (
    <ListCard
      title={member.id === store.memberId ? t('team.you', { name }) : name}
      pill={current && rolePill(member.role)}
      details={[member.name && member.email, current && formatProjectCount(member)]}
      onPress={onPress}
      {...(hasNote ? noteOf(member, format, store.now()) : { note: null })}
    />
  );
}
