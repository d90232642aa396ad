import { useState } from 'react';
import { Button, Card, CentredScreen, Form, Notice, Stack, TextField } from '../../components/ui';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { Refusal } from '../../lib/errors';
import { t } from '../../src/i18n';
import { useRuledForm, useSubmit } from '../../src/shared/forms/useRuledForm';
import InvitationNotice from '../team/InvitationNotice';

/** One step of signing in: its `fields`, one action, and `links`, which are handed what was typed. */
export default function AuthStep({ title, message, schema, fields, action, onSubmit, links }) {
  const form = useRuledForm(
    schema,
    Object.fromEntries(fields.map(({ name, initial = '' }) => [name, initial])),
  );
  const [trouble, setTrouble] = useState(null);
  const submit = useSubmit(form, async (values) => {
    setTrouble(null);
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof Refusal) || error.field in values) throw error;
      setTrouble(error.message);
    }
  });
  useAnnouncement(trouble);
  const returnKeyBefore = (next) =>
    next
      ? {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => form.setFocus(next.name),
        }
      : { enterKeyHint: 'go', onSubmitEditing: submit.run };
  return (
    <CentredScreen title={title} message={message}>
      <InvitationNotice />
      <Form form={form}>
        {fields.map(({ initial, ...field }, at) => (
          <Card key={field.name}>
            <TextField
              kind={field.name}
              label={t(`auth.${field.name}`)}
              {...returnKeyBefore(fields[at + 1])}
              {...field}
            />
          </Card>
        ))}
      </Form>
      {trouble && <Notice tone="danger" message={trouble} />}
      <Button
        main
        title={trouble ? t('common.retry') : action}
        onPress={submit.run}
        busy={submit.busy}
      />
      <Stack gap="none">
        {links.filter(Boolean).map((link) => (
          <Button
            key={link.title}
            variant="link"
            title={link.title}
            onPress={() => link.onPress(form.getValues())}
          />
        ))}
      </Stack>
    </CentredScreen>
  );
}
