import { Button, CentredScreen } from '../../components/ui';
import { useSession } from '../../providers/SessionProvider';
import { adoptWorkspace } from '../../src/features/workspaces/api';
import { t } from '../../src/i18n';

export default function AdoptScreen() {
  const { device, user, unowned, openWorkspace, declineAdoption } = useSession();
  const adopt = () => adoptWorkspace(device, user, unowned).then(() => openWorkspace(unowned));
  return (
    <CentredScreen
      title={t('auth.workspace.adoptTitle', unowned)}
      message={t('auth.workspace.adoptMessage', user)}
    >
      <Button main title={t('auth.workspace.adopt')} onPress={adopt} />
      <Button variant="link" title={t('auth.notNow')} onPress={declineAdoption} />
    </CentredScreen>
  );
}
