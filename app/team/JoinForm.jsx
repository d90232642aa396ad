import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { Button, Card, Form, TextField } from '../../components/ui';
import { useSession } from '../../providers/SessionProvider';
import { readCode } from '../../src/features/team/invitationCode';
import { joinWorkspace } from '../../src/features/team/membership';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm, useSubmit } from '../../src/shared/forms/useRuledForm';
import { keys } from '../../src/shared/query/keys';
import { useAccess } from '../../src/shared/query/storeContext';
import { useInvitationCode } from './useInvitationCode';

const schema = z.object({ code: rules.typed(readCode), name: rules.text() });

/**
 * The code, the user's name and the Join button, inside a workspace or outside one. It opens the
 * joined workspace.
 */
export default function JoinForm({ code: givenCode }) {
  const { device, user, openWorkspace } = useSession();
  const client = useQueryClient();
  const linkedCode = useInvitationCode();
  const code = givenCode ?? linkedCode;
  const form = useRuledForm(schema, { code: '', name: useAccess()?.name ?? '' });

  useEffect(() => {
    if (code) form.setValue('code', code);
  }, [form, code]);

  const submit = useSubmit(form, async (values) => {
    const store = await joinWorkspace(device, values);
    client.setQueryData(keys.device('usedCode'), values.code);
    await openWorkspace(store.membership);
    // Someone who was removed and has come back has this workspace open already.
    await client.invalidateQueries({ queryKey: keys.store(store) });
    toast(t('team.join.joined', { name: store.membership.name }));
  });

  return (
    <>
      <Form form={form} onSubmit={submit.run}>
        <Card>
          <TextField
            required
            name="code"
            kind="exact"
            autoCapitalize="characters"
            label={t('team.join.code')}
            hint={t('team.join.codeHint', { email: user.email })}
          />
          <TextField
            required
            name="name"
            kind="name"
            autoComplete="name"
            label={t('team.join.name')}
          />
        </Card>
      </Form>
      <Button main title={t('team.join.action')} onPress={submit.run} busy={submit.busy} />
    </>
  );
}
