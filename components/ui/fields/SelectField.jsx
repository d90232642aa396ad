import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { t } from '../../../src/i18n';
import Button from '../Button';
import PickerSheet from '../sheets/PickerSheet';
import FieldFrame from './FieldFrame';
import Opener from './Opener';
import { useErrorAnchor } from './useErrorAnchor';

/**
 * The form's field `name`, picked in a sheet; other props go to `PickerSheet`. `display` names a
 * value that is not among the options. `action` is a button under them, such as "New client".
 */
export default function SelectField({
  name,
  label,
  required,
  hint,
  options,
  display,
  placeholder = t('common.choose'),
  action,
  onPicked,
  disabled,
  style,
  ...picker
}) {
  const { field, fieldState } = useController({ name });
  const anchor = useErrorAnchor(field);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const shown = display ?? options.find((option) => option.value === field.value)?.label;
  return (
    <FieldFrame {...{ label, required, hint, style }} error={fieldState.error?.message}>
      <Opener
        {...{ label, shown, placeholder, disabled }}
        ref={anchor}
        icon="chevron-down"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <PickerSheet
          title={label}
          options={options}
          value={field.value}
          onPick={(value) => {
            field.onChange(value);
            return onPicked?.(value);
          }}
          onClose={close}
          footer={
            action && (
              <Button
                variant="secondary"
                {...action}
                onPress={() => {
                  close();
                  return action.onPress?.();
                }}
              />
            )
          }
          {...picker}
        />
      )}
    </FieldFrame>
  );
}
