import { useFormState } from 'react-hook-form';
import { t } from '../../src/i18n';
import { useSubmit } from '../../src/shared/forms/useRuledForm';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import Form from '../ui/fields/Form';
import Screen from './Screen';

/**
 * A form with Save in the header, which asks before typed text is thrown away. `onSave(values)`
 * saves and navigates. `footer` may be a function of the submit action, `{ run, busy }`.
 */
export default function FormScreen({
  form,
  onSave,
  onDiscard,
  saveTitle = t('common.save'),
  footer,
  ...screen
}) {
  const { isDirty } = useFormState({ control: form.control });
  const unguarded = useDiscardGuard(isDirty, onDiscard);
  const submit = useSubmit(form, (values) => unguarded(() => onSave(values)));
  return (
    <Form form={form} onSubmit={submit.run}>
      <Screen
        action={{ title: saveTitle, onPress: submit.run, busy: submit.busy }}
        footer={typeof footer === 'function' ? footer(submit) : footer}
        {...screen}
      />
    </Form>
  );
}
