import { useState } from 'react';
import { z } from 'zod';
import { Button, Card, CentredScreen, Form, TextField } from '../../components/ui';
import { Refusal } from '../../lib/errors';
import { useSession } from '../../providers/SessionProvider';
import { t } from '../../src/i18n';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm, useSubmit } from '../../src/shared/forms/useRuledForm';

const schema = z.object({
  email: rules.email(),
  password: z.string().min(1, t('common.field.required')),
});

export default function SignInScreen() {
  const { device, setUser } = useSession();
  const [isNew, setIsNew] = useState(false);
  const form = useRuledForm(schema, { email: '', password: '' });
  const submit = useSubmit(form, async (values) => {
    const { data, error } =
      await device.supabase.auth[isNew ? 'signUp' : 'signInWithPassword'](values);
    if (error) throw new Refusal(error.message, { field: 'password' });
    await setUser(data.user);
  });
  const title = t(isNew ? 'auth.signUp' : 'auth.signIn');
  return (
    <CentredScreen title={title}>
      <Form form={form} onSubmit={submit.run}>
        <Card>
          <TextField name="email" kind="email" label={t('auth.email')} />
        </Card>
        <Card>
          <TextField name="password" kind="password" label={t('auth.password')} />
        </Card>
      </Form>
      <Button main title={title} onPress={submit.run} busy={submit.busy} />
      <Button
        variant="link"
        title={t(isNew ? 'auth.toSignIn' : 'auth.toSignUp')}
        onPress={() => setIsNew(!isNew)}
      />
    </CentredScreen>
  );
}
