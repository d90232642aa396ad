import { useState } from 'react';
import { useController } from 'react-hook-form';
import { t } from '../../../src/i18n';
import IconButton from '../IconButton';
import Stack from '../Stack';
import DayInput from './DayInput';
import FieldFrame from './FieldFrame';
import { useErrorAnchor } from './useErrorAnchor';

/** The form's field `name`, a calendar day no later than `max`. Unless `required` it can be cleared. */
export default function DateField({ name, label, required, hint, max, style }) {
  const { field, fieldState } = useController({ name });
  const anchor = useErrorAnchor(field);
  const [focused, setFocused] = useState(false);
  const { value, onChange } = field;
  return (
    <FieldFrame {...{ label, required, hint, focused, style }} error={fieldState.error?.message}>
      <Stack row gap="xs" ref={anchor}>
        <DayInput {...{ label, value, max, onChange }} onFocusChange={setFocused} />
        {!required && Boolean(value) && (
          <IconButton
            icon="x"
            size={18}
            color="secondary"
            label={t('common.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </Stack>
    </FieldFrame>
  );
}
