import { useNavigation } from '@react-navigation/native';
import { FlatList, View } from 'react-native';
import { Icon, Tap } from '../../components/ui';
import { useEvidenceByIds } from '../../src/features/evidence/queries';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { themed } from '../../theme';
import { spokenName } from './labels';
import { ON_BLACK } from './onBlack';
import Thumbnail from './Thumbnail';

/**
 * The evidence with these `ids` as a card row of thumbnails, which open the viewer. With
 * `onRemove(id)` each has a cross. It draws nothing when there is none.
 */
export default function EvidenceStrip({ ids, onRemove }) {
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const { data: evidence } = useEvidenceByIds(ids);
  if (!evidence?.length) return null;

  const renderItem = ({ item }) => (
    <View style={styles.item}>
      <Tap
        label={spokenName(item, format)}
        onPress={() => navigation.navigate('Viewer', { id: item.id, ids: ids.join(',') })}
      >
        <Thumbnail evidence={item} />
      </Tap>
      {onRemove && (
        <Tap
          label={`${t('common.remove')}: ${spokenName(item, format)}`}
          onPress={() => onRemove(item.id)}
          style={styles.remove}
        >
          <View style={styles.cross}>
            <Icon name="x" size={16} color={ON_BLACK.text} />
          </View>
        </Tap>
      )}
    </View>
  );
  return (
    <FlatList
      horizontal
      data={evidence}
      renderItem={renderItem}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    />
  );
}

const useStyles = themed(({ radius, size, space }) => ({
  strip: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  item: { width: 104 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touch,
    height: size.touch,
    padding: space.xs,
    alignItems: 'flex-end',
  },
  cross: { padding: 5, borderRadius: radius.round, backgroundColor: ON_BLACK.plate },
}));
