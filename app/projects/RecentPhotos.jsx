import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon, Stack } from '../../components/ui';
import { RECENT_THUMBNAIL_COUNT } from '../../src/features/evidence/recentThumbnails';
import { useFileUri } from '../../src/shared/media/useFileUri';
import { themed, useWide } from '../../theme';

function Photo({ fileId }) {
  const styles = useStyles();
  const { uri, error } = useFileUri(fileId);
  return (
    <View style={styles.photo}>
      {uri ? (
        <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={error ? 'cloud-off' : 'image'} size={16} />
      )}
    </View>
  );
}

/** A decorative row of the thumbnails in `fileIds`. The dashboard's table shows only the first. */
export default function RecentPhotos({ fileIds }) {
  const styles = useStyles();
  const isWide = useWide();
  const cellCount = isWide ? 1 : RECENT_THUMBNAIL_COUNT;
  return (
    <Stack row gap="xs" aria-hidden>
      {Array.from({ length: cellCount }, (_, index) => (
        <View key={index} style={isWide ? styles.tableCell : styles.cell}>
          {fileIds[index] && <Photo fileId={fileIds[index]} />}
        </View>
      ))}
    </Stack>
  );
}

const useStyles = themed(({ colors, radius }) => ({
  cell: { flex: 1, maxWidth: 120 },
  tableCell: { width: 48 },
  photo: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.sunken,
  },
}));
