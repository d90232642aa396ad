import { useNavigation } from '@react-navigation/native';
import { leave } from '../../components/navigation/navigationRef';
import { Button, Card } from '../../components/ui';
import {
  checkRoomToInvite,
  nameOf,
  refreshMember,
  removeMember,
  revokeInvitation,
  setRole,
} from '../../src/features/team/api';
import { t } from '../../src/i18n';
import { ask, offerUpgrade, toast } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import LeaveRow from './LeaveRow';
import { ago } from './memberLabels';
import ServerRow from './ServerRow';

function RoleRow({ member }) {
  const store = useStore();
  const locked = !useAccess().has('roleControls');

  async function change() {
    if (locked) return offerUpgrade('roleControls');
    const [role, question] = member.role === 'admin' ? ['field', 'toField'] : ['admin', 'toAdmin'];
    const agreed = await ask({
      title: t(`team.role.${question}`, { name: nameOf(member) }),
      message: t(`team.role.${role}Hint`),
      action: t('team.role.change'),
    });
    if (!agreed) return;
    await setRole(store, member.id, role);
    toast(t('team.role.changed'));
  }

  return (
    <ServerRow
      icon="shield"
      color="link"
      title={t('team.role.change')}
      locked={locked}
      onPress={change}
    />
  );
}

function RemoveRow({ member }) {
  const navigation = useNavigation();
  const store = useStore();
  const format = useFormat();

  async function remove() {
    const { lastSyncAt } = await refreshMember(store, member.id);
    const lastSync = lastSyncAt
      ? t('team.removal.lastSync', {
          when: `${ago(lastSyncAt, store.now())} (${format.moment(lastSyncAt)})`,
        })
      : t('team.removal.neverSynced');
    const agreed = await ask({
      title: t('team.removal.question', { name: nameOf(member) }),
      message: `${lastSync}\n\n${t('team.removal.effect')}`,
      action: t('common.remove'),
      destructive: true,
    });
    if (!agreed) return;
    await removeMember(store, member.id);
    toast(t('team.removal.done'));
    leave(navigation);
  }

  return (
    <ServerRow icon="user-x" color="danger" title={t('team.removal.title')} onPress={remove} />
  );
}

function RevokeRow({ member: { id, email } }) {
  const navigation = useNavigation();
  const store = useStore();
  const title = t('team.invitation.revoke');

  async function revoke() {
    const message = t('team.invitation.revokeMessage', { email });
    const action = t('team.invitation.revokeAction');
    if (!(await ask({ title, message, action, destructive: true }))) return;
    await revokeInvitation(store, id);
    toast(t('team.invitation.revoked'));
    leave(navigation);
  }

  return <ServerRow icon="x-circle" color="danger" title={title} onPress={revoke} />;
}

/** What ends a member's screen: the changes to their role and their place on the team. */
export default function MemberActions({ member }) {
  const navigation = useNavigation();
  const store = useStore();
  const { id, email, status } = member;

  if (status === 'removed') {
    const invite = () =>
      checkRoomToInvite(store).then(() => navigation.navigate('Invite', { email }));
    return email && <Button main title={t('team.member.inviteAgain')} onPress={invite} />;
  }
  return (
    <Card>
      {status === 'invited' ? <RevokeRow member={member} /> : <RoleRow member={member} />}
      {status === 'active' &&
        (id === store.memberId ? <LeaveRow /> : <RemoveRow member={member} />)}
    </Card>
  );
}
