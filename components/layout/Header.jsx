import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { t } from '../../src/i18n';
import { themed, useWide } from '../../theme';
import { leave } from '../navigation/navigationRef';
import { useIsRailDestination } from '../navigation/railContext';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

/** `action` holds the props of the one text button. A `root` screen has no way back. */
export default function Header({ title, action, root, onBack }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const large = useWide() || root;
  const isTopLevel = useIsRailDestination() || root;
  return (
    <View style={[styles.header, isTopLevel && styles.root]}>
      {!isTopLevel && (
        <IconButton
          icon="chevron-left"
          size={26}
          label={t('common.back')}
          onPress={onBack ?? (() => leave(navigation))}
        />
      )}
      <Text
        role="heading"
        aria-level={1}
        variant={large ? 'title' : 'heading'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const useStyles = themed(({ size, space }) => ({
  header: { minHeight: size.main, flexDirection: 'row', alignItems: 'center' },
  root: { paddingLeft: space.lg },
  title: { flex: 1, minWidth: 0, paddingRight: space.sm },
}));
