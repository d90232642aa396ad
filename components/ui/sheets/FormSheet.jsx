import { useFormState } from 'react-hook-form';
import { t } from '../../../src/i18n';
import { useSubmit } from '../../../src/shared/forms/useRuledForm';
import { askToDiscard } from '../../navigation/useDiscardGuard';
import Form from '../fields/Form';
import ButtonPair from './ButtonPair';
import Sheet from './Sheet';

/** A short form in a sheet, which closes once `onSave(values)` succeeds. */
export default function FormSheet({
  form,
  onSave,
  onClose,
  saveTitle = t('common.save'),
  destructive,
  children,
  ...sheet
}) {
  const { isDirty } = useFormState({ control: form.control });
  const submit = useSubmit(form, async (values) => {
    await onSave(values);
    onClose();
  });
  const dismiss = async () => (!isDirty || (await askToDiscard())) && onClose();
  const buttons = (
    <ButtonPair
      cancel={{ title: t('common.cancel'), onPress: dismiss }}
      action={{
        title: saveTitle,
        variant: destructive ? 'danger' : 'primary',
        onPress: submit.run,
        busy: submit.busy,
      }}
    />
  );
  return (
    <Sheet {...sheet} onClose={dismiss} footer={buttons}>
      <Form form={form} onSubmit={submit.run}>
        {children}
      </Form>
    </Sheet>
  );
}
