import { useContext, useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { t } from '../../../src/i18n';
import { themed } from '../../../theme';
import IconButton from '../IconButton';
import Input from '../Input';
import Stack from '../Stack';
import Text from '../Text';
import FieldFrame from './FieldFrame';
import { SubmitContext } from './Form';

const EXACT = { autoCapitalize: 'none', autoCorrect: false };
// A number pad on iOS has no return key; asking for one puts a Done bar above it.
const pad = (inputMode) => ({ inputMode, enterKeyHint: 'done' });

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  exact: EXACT,
  long: { multiline: true, textAlignVertical: 'top' },
  email: { ...EXACT, inputMode: 'email' },
  phone: pad('tel'),
  password: EXACT,
  code: { ...EXACT, ...pad('numeric'), autoComplete: 'one-time-code' },
  integer: { ...pad('numeric'), selectTextOnFocus: true },
  decimal: { ...pad('decimal'), selectTextOnFocus: true },
  // The decimal pads of iOS and of phone browsers have no minus sign.
  signed: {
    ...EXACT,
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
    selectTextOnFocus: true,
  },
};

/** The form's field `name`. `kind` picks the keypad; `suffix` is a unit such as "%". */
export default function TextField({
  name,
  label,
  required,
  hint,
  kind = 'text',
  suffix,
  large,
  style,
  ...input
}) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  const styles = useStyles();
  const submit = useContext(SubmitContext);
  const [focused, setFocused] = useState(false);
  const [hidden, setHidden] = useState(kind === 'password');
  return (
    <FieldFrame {...{ label, required, hint, focused, style }} error={fieldState.error?.message}>
      <Stack row gap="xs">
        <Input
          ref={ref}
          label={label}
          aria-invalid={fieldState.invalid}
          accessibilityHint={fieldState.error?.message ?? hint}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSubmitEditing={Platform.OS === 'web' && kind !== 'long' ? submit : undefined}
          secureTextEntry={hidden}
          style={[styles.input, kind === 'long' && styles.long, large && styles.large]}
          {...KINDS[kind]}
          {...input}
        />
        {Boolean(suffix) && <Text color="secondary">{suffix}</Text>}
        {kind === 'password' && (
          <IconButton
            icon={hidden ? 'eye' : 'eye-off'}
            size={20}
            color="secondary"
            label={t(hidden ? 'common.showPassword' : 'common.hidePassword')}
            onPress={() => setHidden(!hidden)}
          />
        )}
      </Stack>
    </FieldFrame>
  );
}

const useStyles = themed(({ font }) => ({
  large: { minHeight: 56, fontFamily: font.bold, fontSize: 28, fontVariant: ['tabular-nums'] },
  input: { flex: 1 },
  long: { minHeight: 84, paddingVertical: 11 },
}));
