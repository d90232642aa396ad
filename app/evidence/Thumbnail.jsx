import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { useFileUri } from '../../src/shared/media/useFileUri';
import { themed } from '../../theme';
import { clipTime } from './labels';
import Marks from './Marks';
import { ON_BLACK } from './onBlack';

/** A square picture of one piece of evidence, with its marks, its stage and a clip's length. */
export default function Thumbnail({ evidence, children }) {
  const styles = useStyles();
  const { id, type, stage, annotations, width, height, thumbId, durationMs } = evidence;
  const video = type === 'video';
  const { uri, error } = useFileUri(
    thumbId ?? (!video && evidence.originalIsHere ? evidence.originalId : null),
  );
  return (
    <View style={styles.square}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={error ? 'cloud-off' : video ? 'video' : 'image'} size={24} />
      )}
      {Boolean(uri && width && annotations.length) && (
        <Marks marks={annotations} width={width} height={height} />
      )}
      <View style={styles.tags}>
        {video && (
          <View style={styles.tag}>
            <Icon name="play" size={12} color={ON_BLACK.text} />
            {durationMs > 0 && (
              <Text variant="caption" weight="semibold" figures color={ON_BLACK.text}>
                {clipTime(durationMs / 1000)}
              </Text>
            )}
          </View>
        )}
        {Boolean(stage) && (
          <View style={styles.tag}>
            <Text variant="caption" weight="semibold" color={ON_BLACK.text}>
              {t(`evidence.stage.${stage}`)}
            </Text>
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  square: {
    // A browser drops the click if the pressed placeholder is replaced by the loaded image.
    pointerEvents: 'box-only',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.sunken,
  },
  tags: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    bottom: space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    // The stamp occupies the bottom left corner.
    justifyContent: 'flex-end',
    gap: 2,
  },
  tag: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: ON_BLACK.plate,
  },
}));
