import { useController } from 'react-hook-form';
import { Segments, Stack, Text } from '../../../components/ui';

/** The form's field `name`, one of a few `options` that are all in view. */
export default function ChoiceField({ name, label, options }) {
  const { field, fieldState } = useController({ name });
  const { value, onChange } = field;
  return (
    <Stack gap="sm">
      <Segments {...{ label, options, value, onChange }} />
      {fieldState.error && (
        <Text role="alert" variant="small" color="danger">
          {fieldState.error.message}
        </Text>
      )}
    </Stack>
  );
}
