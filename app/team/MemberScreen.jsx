import { dayOf } from '#invoicing/dates.js';
import {
  Avatar,
  Card,
  LoadedScreen,
  Notice,
  Pill,
  Screen,
  Stack,
  Text,
  ValueRow,
} from '../../components/ui';
import { nameOf } from '../../src/features/team/api';
import { useMember } from '../../src/features/team/queries';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { useAccess } from '../../src/shared/query/storeContext';
import InvitationSection from './InvitationSection';
import MemberActions from './MemberActions';
import { rolePill } from './memberLabels';
import MemberProjects from './MemberProjects';

function Member({ member }) {
  const format = useFormat();
  const { syncs } = useAccess();
  const { id, name, email, role, status, joinedAt, lastSyncAt, readOnly } = member;
  const current = status !== 'removed';
  return (
    <Screen title={t(status === 'invited' ? 'team.invitation.title' : 'team.one')}>
      <Card padded>
        <Stack row gap="lg">
          <Avatar name={nameOf(member)} size={56} />
          <Stack grow gap="xs">
            <Text selectable role="heading" aria-level={2} variant="heading">
              {nameOf(member)}
            </Text>
            {name && email && (
              <Text selectable variant="small" color="secondary">
                {email}
              </Text>
            )}
            <Stack row>{current && <Pill {...rolePill(role)} />}</Stack>
          </Stack>
        </Stack>
      </Card>
      {!current && <Notice tone="neutral" message={t('team.member.formerHint')} />}
      {Boolean(readOnly) && (
        <Notice tone="warning" icon="lock" message={t('team.member.readOnlyHint')} />
      )}
      {status === 'invited' ? (
        <InvitationSection member={member} />
      ) : (
        <Card>
          {syncs && (
            <ValueRow
              label={t('team.member.lastSync')}
              value={lastSyncAt ? format.moment(lastSyncAt) : t('team.member.never')}
            />
          )}
          <ValueRow
            label={t('team.member.joined')}
            value={joinedAt && format.day(dayOf(joinedAt))}
          />
          {current && role === 'admin' && (
            <ValueRow label={t('projects.title')} value={t('team.member.allProjects')} />
          )}
        </Card>
      )}
      {current && role === 'field' && <MemberProjects memberId={id} />}
      <MemberActions member={member} />
    </Screen>
  );
}

export default function MemberScreen({ route: { params } }) {
  return (
    <LoadedScreen title={t('team.one')} query={useMember(params.id)}>
      {(member) => <Member member={member} />}
    </LoadedScreen>
  );
}
