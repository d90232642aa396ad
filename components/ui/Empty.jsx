import { View } from 'react-native';
import { themed } from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** Says why there is nothing here and what to do next. `action` holds a button's props. */
export default function Empty({ icon, title, message, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon name={icon} size={30} color="link" />
      </View>
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="secondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button main style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  empty: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.huge,
  },
  badge: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: `${colors.link}1F`,
  },
  action: { minWidth: 200, marginTop: space.lg, paddingHorizontal: space.xxl },
}));
