import { View, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton, Spinner, Text } from '../../components/ui';
import HtmlPage from '../../components/ui/HtmlPage';
import { t } from '../../src/i18n';
import { themed, useWide } from '../../theme';
import { useLivePaper } from './useLivePaper';

// The status bar, the header and one field, which the preview must leave above a phone's keyboard.
const ROOM_TO_TYPE = 320;
const LEAST_USEFUL = 110;

/** Beside the controls on a desktop. On a phone it stands above them, or fills the screen if `enlarged`. */
export default function LivePreview({ schema, profile, enlarged, onEnlarge }) {
  const styles = useStyles();
  const wide = useWide();
  const { paper, caption, reveal } = useLivePaper(schema, profile);
  const screen = useWindowDimensions().height;
  const keyboard = useKeyboardState((state) => state.height);
  const height = Math.min(screen * 0.36, screen - keyboard - ROOM_TO_TYPE);
  const pinned = height < LEAST_USEFUL ? styles.hidden : { height };
  return (
    <View style={[styles.pane, wide || enlarged ? styles.fill : pinned, wide && styles.beside]}>
      {paper ? <HtmlPage {...paper} reveal={reveal} /> : <Spinner />}
      <Text variant="caption" color="secondary" align="center" style={styles.caption}>
        {caption}
      </Text>
      {!wide && (
        <IconButton
          icon={enlarged ? 'minimize-2' : 'maximize-2'}
          size={18}
          label={t(enlarged ? 'branding.shrink' : 'branding.enlarge')}
          onPress={() => onEnlarge(!enlarged)}
          style={styles.enlarge}
        />
      )}
    </View>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  pane: { overflow: 'hidden', backgroundColor: colors.sunken },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  beside: { margin: space.lg, marginLeft: 0, borderRadius: radius.card },
  caption: { padding: space.xs },
  enlarge: {
    position: 'absolute',
    left: space.lg,
    bottom: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
