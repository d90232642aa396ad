import { SafeAreaView } from 'react-native-safe-area-context';
import { themed } from '../../theme';
import AppMark from '../ui/AppMark';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import ScrollBody from './ScrollBody';

/** The page for everything outside a workspace: one centred column under the app's mark. */
export default function CentredScreen({ title, message, children }) {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollBody centred style={styles.column}>
        <Stack align="center">
          <AppMark />
          <Text role="heading" aria-level={1} variant="large" align="center">
            {title}
          </Text>
          {Boolean(message) && (
            <Text color="secondary" align="center">
              {message}
            </Text>
          )}
        </Stack>
        <Stack>{children}</Stack>
      </ScrollBody>
    </SafeAreaView>
  );
}

const useStyles = themed(({ colors, width }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: width.narrow, alignSelf: 'center' },
}));
