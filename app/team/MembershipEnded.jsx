import { useState } from 'react';
import { useBackButton } from '../../components/navigation/useBackButton';
import { Button, Card, CentredScreen, Row } from '../../components/ui';
import { useSession } from '../../providers/SessionProvider';
import { t } from '../../src/i18n';
import { eraseMembership } from '../../src/shared/db/memberships';
import { askToDelete } from '../../src/shared/feedback/feedback';
import { useAccess } from '../../src/shared/query/storeContext';
import CreateWorkspaceScreen from '../auth/CreateWorkspaceScreen';
import DeleteAccountRow from './DeleteAccountRow';
import JoinForm from './JoinForm';
import Leftovers from './Leftovers';
import { useInvitationCode } from './useInvitationCode';

/** What a former member sees. With `leftovers`, there are ways on that keep them. */
export default function MembershipEnded({ leftovers }) {
  const { device, membership, memberships, openWorkspace, reload, signOut } = useSession();
  const invitedAgain = useInvitationCode();
  const [step = invitedAgain && 'join', setStep] = useState();
  const title = t('team.ended.title', { name: useAccess().workspaceName });
  const closeStep = () => setStep(null);
  useBackButton(step ? closeStep : null);

  const erase = () => eraseMembership(device, membership).then(reload);
  async function askToErase() {
    if (await askToDelete(t('team.ended.erase'), t('team.ended.eraseMessage'))) await erase();
  }

  const back = <Button variant="link" title={t('common.back')} onPress={closeStep} />;
  if (step === 'create') return <CreateWorkspaceScreen>{back}</CreateWorkspaceScreen>;
  if (step === 'join') {
    return (
      <CentredScreen title={t('team.ended.join')}>
        <JoinForm />
        {back}
      </CentredScreen>
    );
  }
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
        <Row icon="log-in" title={t('team.ended.join')} onPress={() => setStep('join')} />
        <Row icon="plus" title={t('team.ended.create')} onPress={() => setStep('create')} />
        <Row icon="log-out" color="link" title={t('account.signOut')} onPress={signOut} />
      </Card>
      <Card>
        <Row icon="x-circle" color="danger" title={t('team.ended.erase')} onPress={askToErase} />
        <DeleteAccountRow />
      </Card>
    </CentredScreen>
  );
}
