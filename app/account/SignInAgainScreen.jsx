import { useQueryClient } from '@tanstack/react-query';
import { leave } from '../../components/navigation/navigationRef';
import { useSync } from '../../providers/SyncProvider';
import { keys } from '../../src/shared/query/keys';
import SignInFlow from '../auth/SignInFlow';

export default function SignInAgainScreen({ navigation }) {
  const { syncNow } = useSync();
  const queryClient = useQueryClient();

  function retryRequestsAndLeave() {
    syncNow();
    queryClient.invalidateQueries({ queryKey: keys.allServer() });
    leave(navigation);
  }

  return <SignInFlow onDone={retryRequestsAndLeave} />;
}
