import { useState } from 'react';
import { Button, Card, CentredScreen, Loaded, Row, Sheet } from '../../components/ui';
import Overlays from '../../components/ui/sheets/Overlays';
import { useSession } from '../../providers/SessionProvider';
import { useLeftovers } from '../../src/features/team/queries';
import { t } from '../../src/i18n';
import { eraseMembership } from '../../src/shared/db/memberships';
import { ask } from '../../src/shared/feedback/feedback';
import { useAccess } from '../../src/shared/query/storeContext';
import JoinForm from './JoinForm';
import Leftovers from './Leftovers';

/** The ways on that keep the unsent work, then the one that deletes it. */
function WaysOn({ erase }) {
  const { membership, memberships, openWorkspace, signOut } = useSession();
  const [joining, setJoining] = useState(false);

  async function confirmErase() {
    const agreed = await ask({
      title: t('team.ended.eraseQuestion'),
      message: t('team.ended.eraseMessage'),
      action: t('common.delete'),
      destructive: true,
    });
    if (agreed) await erase();
  }

  return (
    <>
      <Card>
        {memberships
          .filter(({ key }) => key !== membership.key)
          .map((other) => (
            <Row
              key={other.key}
              icon="briefcase"
              title={t('team.ended.open', { name: other.name })}
              onPress={() => openWorkspace(other)}
            />
          ))}
        <Row icon="log-in" title={t('team.ended.join')} onPress={() => setJoining(true)} />
        <Row icon="log-out" color="link" title={t('team.ended.signOut')} onPress={signOut} />
        <Row icon="trash-2" color="danger" title={t('team.ended.erase')} onPress={confirmErase} />
      </Card>
      {joining && (
        <Sheet title={t('team.ended.join')} onClose={() => setJoining(false)}>
          <JoinForm />
        </Sheet>
      )}
    </>
  );
}

function Ended({ leftovers }) {
  const { device, membership, reload } = useSession();
  const title = t('team.ended.title', { name: useAccess().workspaceName });
  const erase = () => eraseMembership(device, membership).then(() => reload());

  if (!leftovers.captures.length && !leftovers.payments.length) {
    return (
      <CentredScreen title={title} message={t('team.ended.message')}>
        <Button main title={t('team.ended.next')} onPress={erase} />
      </CentredScreen>
    );
  }
  return (
    <CentredScreen title={title} message={t('team.ended.withLeftovers')}>
      <Leftovers {...leftovers} />
      <WaysOn erase={erase} />
    </CentredScreen>
  );
}

function EndedScreen() {
  return (
    <>
      <Loaded query={useLeftovers()}>{(leftovers) => <Ended leftovers={leftovers} />}</Loaded>
      <Overlays />
    </>
  );
}

/**
 * Shows `children` to a member, and to one who was removed or has left, what remains on the device.
 * It belongs inside `WorkspaceProvider` and around `SyncProvider`.
 */
export default function MembershipGate({ children }) {
  return useAccess().status === 'active' ? children : <EndedScreen />;
}
