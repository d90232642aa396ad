import { useState } from 'react';
import { useBackButton } from '../../components/navigation/useBackButton';
import { Button, CentredScreen, Loaded } from '../../components/ui';
import { useSession } from '../../providers/SessionProvider';
import { t } from '../../src/i18n';
import DeleteAccountRow from '../team/DeleteAccountRow';
import JoinForm from '../team/JoinForm';
import { useInvitationCode } from '../team/useInvitationCode';
import CreateWorkspaceScreen from './CreateWorkspaceScreen';
import { useDiscovery } from './useDiscovery';

/** For an account with no workspace on this device: finds its own, or else creates or joins one. */
export default function FirstWorkspace() {
  const { signOut } = useSession();
  const discovery = useDiscovery();
  const invited = Boolean(useInvitationCode());
  const [joining = invited, setJoining] = useState();
  useBackButton(joining === invited ? null : () => setJoining(invited));
  const leave = <Button variant="link" title={t('account.signOut')} onPress={signOut} />;

  if (!discovery.isSuccess) {
    return (
      <CentredScreen title={t('auth.workspace.finding')}>
        <Loaded query={discovery} />
        {leave}
      </CentredScreen>
    );
  }

  const links = (
    <>
      <Button
        variant="link"
        title={t(joining ? 'auth.workspace.toCreate' : 'auth.workspace.toJoin')}
        onPress={() => setJoining(!joining)}
      />
      {leave}
      <DeleteAccountRow asLink />
    </>
  );
  if (!joining) return <CreateWorkspaceScreen>{links}</CreateWorkspaceScreen>;
  return (
    <CentredScreen title={t('auth.workspace.joinTitle')}>
      <JoinForm />
      {links}
    </CentredScreen>
  );
}
