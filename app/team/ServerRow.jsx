import { ActivityIndicator } from 'react-native';
import { Row } from '../../components/ui';
import { useAction } from '../../src/shared/feedback/useAction';
import { useTheme } from '../../theme';

/** A row whose action waits on the server, and so shows progress. */
export default function ServerRow({ onPress, ...row }) {
  const { secondary } = useTheme().colors;
  const { run, busy } = useAction(onPress);
  return (
    <Row
      {...row}
      onPress={run}
      right={busy && <ActivityIndicator aria-hidden color={secondary} />}
    />
  );
}
