import { View } from 'react-native';
import { Icon, Pill, Stack, Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { themed, useTheme } from '../../theme';
import { useOriginalStored, useUploadStanding } from './queries';
import RetryButton from './RetryButton';

const LOOKS = {
  local: { icon: 'smartphone', tone: 'neutral' },
  uploading: { icon: 'upload-cloud', tone: 'info' },
  synced: { icon: 'cloud', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  awaited: { icon: 'clock', tone: 'warning' },
  elsewhere: { icon: 'download-cloud', tone: 'neutral' },
};

/**
 * Where the files of the row `ownerId` stand. By default a small round mark for a tile, to be placed
 * with `style`. With `labelled` it is a pill in words, with Retry beside it after a failure.
 */
export default function SyncBadge({ ownerId, labelled = false, style }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const standing = useUploadStanding(ownerId);
  const elsewhere = standing?.state === 'elsewhere';
  const stored = useOriginalStored(ownerId, labelled && elsewhere);
  if (!standing || (elsewhere && !labelled)) return null;

  const answered = elsewhere && stored !== undefined;
  const state = answered ? (stored ? 'synced' : 'awaited') : standing.state;
  const percent = `${Math.floor((standing.sentBytes / standing.bytes) * 100)}%`;
  const label = t(`uploads.state.${state}`, { percent });
  const { icon, tone } = LOOKS[state];

  if (labelled) {
    return (
      <Stack row gap="sm" style={style}>
        <Pill icon={icon} tone={tone} label={label} />
        {state === 'failed' && <RetryButton ownerId={ownerId} problem={standing.problem} />}
      </Stack>
    );
  }
  const { text, tint } = tones[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.mark, { backgroundColor: tint }, style]}
    >
      <Icon name={icon} size={14} color={text} />
      {state === 'uploading' && (
        <Text variant="caption" weight="semibold" figures color={text}>
          {percent}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed(({ radius, space }) => ({
  mark: {
    minHeight: 24,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    pointerEvents: 'none',
  },
}));
