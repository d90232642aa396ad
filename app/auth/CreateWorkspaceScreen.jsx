import { z } from 'zod';
import { Button, Card, CentredScreen, Form, SelectField, TextField } from '../../components/ui';
import { useSession } from '../../providers/SessionProvider';
import { createWorkspace } from '../../src/features/workspaces/api';
import { t } from '../../src/i18n';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm, useSubmit } from '../../src/shared/forms/useRuledForm';

const schema = z.object({
  name: rules.text(),
  currency: rules.choice(),
  taxRate: rules.percent({ optional: true }),
});
const currencies = ['USD', 'CAD', 'EUR', 'GBP'].map((value) => ({ value, label: value }));

export default function CreateWorkspaceScreen() {
  const { device, user, openWorkspace } = useSession();
  const form = useRuledForm(schema, { name: '', currency: 'USD', taxRate: '' });
  const submit = useSubmit(form, async (values) =>
    openWorkspace((await createWorkspace(device, user, values)).membership),
  );
  return (
    <CentredScreen title={t('auth.workspace.title')}>
      <Form form={form} onSubmit={submit.run}>
        <Card>
          <TextField required name="name" kind="name" label={t('auth.workspace.name')} />
          <SelectField
            required
            name="currency"
            options={currencies}
            label={t('auth.workspace.currency')}
          />
          <TextField
            name="taxRate"
            kind="decimal"
            suffix="%"
            placeholder="0"
            label={t('auth.workspace.taxRate')}
          />
        </Card>
      </Form>
      <Button main title={t('auth.workspace.create')} onPress={submit.run} busy={submit.busy} />
    </CentredScreen>
  );
}
