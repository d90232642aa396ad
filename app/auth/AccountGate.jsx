import LayerHost from '../../components/ui/sheets/LayerHost';
import Overlays from '../../components/ui/sheets/Overlays';
import { useSession } from '../../providers/SessionProvider';
import AdoptScreen from './AdoptScreen';
import CreateWorkspaceScreen from './CreateWorkspaceScreen';
import FirstWorkspace from './FirstWorkspace';
import SignInFlow from './SignInFlow';

function stepFor({ device, user, membership, offerAdoption }) {
  if (device.supabase && !user) return <SignInFlow />;
  if (offerAdoption) return <AdoptScreen />;
  if (membership) return null;
  return user ? <FirstWorkspace /> : <CreateWorkspaceScreen />;
}

/** Shows `children` once there is a workspace to open, and until then the way to get one. */
export default function AccountGate({ children }) {
  const step = stepFor(useSession());
  if (!step) return children;
  return (
    <LayerHost>
      {step}
      <Overlays />
    </LayerHost>
  );
}
