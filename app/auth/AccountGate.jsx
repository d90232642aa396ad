import Overlays from '../../components/ui/sheets/Overlays';
import { useSession } from '../../providers/SessionProvider';
import CreateWorkspaceScreen from './CreateWorkspaceScreen';
import SignInScreen from './SignInScreen';

/** Shows `children` once there is a workspace to open, and until then the way to get one. */
export default function AccountGate({ children }) {
  const { device, user, membership } = useSession();
  const needsSignIn = device.supabase && !user;
  if (membership && !needsSignIn) return children;
  return (
    <>
      {needsSignIn ? <SignInScreen /> : <CreateWorkspaceScreen />}
      <Overlays />
    </>
  );
}
