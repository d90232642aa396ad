import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../src/i18n';
import { themed } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

export default function SearchBox({ value, onChange, label = t('common.search') }) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon name="search" size={18} />
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {Boolean(value) && (
        <IconButton
          icon="x"
          size={18}
          color="secondary"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.link },
  input: { flex: 1, minHeight: size.row },
}));
