import { leave } from '../../components/navigation/navigationRef';
import SignInFlow from '../auth/SignInFlow';

export default function SignInAgainScreen({ navigation }) {
  return <SignInFlow onDone={() => leave(navigation)} />;
}
