import { leave } from '../../components/navigation/navigationRef';
import { useSync } from '../../providers/SyncProvider';
import SignInFlow from '../auth/SignInFlow';

export default function SignInAgainScreen({ navigation }) {
  const { syncNow } = useSync();
  const done = () => {
    syncNow();
    leave(navigation);
  };
  return <SignInFlow onDone={done} />;
}
