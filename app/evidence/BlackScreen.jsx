import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { leave } from '../../components/navigation/navigationRef';
import { IconButton, Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { themed } from '../../theme';
import { ON_BLACK } from './onBlack';

export const BarButton = (props) => <IconButton color={ON_BLACK.text} {...props} />;

/** The page of the viewer and the editor: black in both themes, so that the picture stands out. */
export default function BlackScreen({ title, detail, actions, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingBottom: bottom }]}>
      <View style={styles.bar}>
        <BarButton
          icon="chevron-left"
          size={26}
          label={t('common.back')}
          onPress={() => leave(navigation)}
        />
        <View style={styles.titles}>
          <Text
            role="heading"
            aria-level={1}
            variant="heading"
            color={ON_BLACK.text}
            numberOfLines={1}
          >
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="caption" color={ON_BLACK.secondary} numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  page: { flex: 1, backgroundColor: ON_BLACK.page },
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: 0 },
  titles: { flex: 1 },
}));
