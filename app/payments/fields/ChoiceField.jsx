import { useController } from 'react-hook-form';
import { Segments, Stack, Text } from '../../../components/ui';

/** The form's field `name`, one of a few `options` that are all in view. */
export default function ChoiceField({ name, label, options }) {
  const { field, fieldState } = useController({ name });
  function choose(value) {
    field.onChange(value);
    field.onBlur();
  }
  return (
    <Stack gap="sm">
      <Segments label={label} options={options} value={field.value} onChange={choose} />
      {fieldState.error && (
        <Text role="alert" variant="small" color="danger">
          {fieldState.error.message}
        </Text>
      )}
    </Stack>
  );
}
