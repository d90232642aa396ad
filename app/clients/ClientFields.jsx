import { z } from 'zod';
import { Card, TextField } from '../../components/ui';
import { t } from '../../src/i18n';
import { address } from '../../src/shared/db/columns';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';

const schema = z.object({
  name: rules.text(),
  email: rules.email({ optional: true }),
  phone: rules.text({ optional: true }),
  address: rules.text({ optional: true, max: address.max }),
});

export const useClientForm = (client) =>
  useRuledForm(
    schema,
    Object.fromEntries(Object.keys(schema.shape).map((key) => [key, client?.[key] ?? ''])),
  );

export default function ClientFields() {
  return (
    <Card>
      <TextField required name="name" kind="name" label={t('clients.name')} />
      <TextField name="email" kind="email" label={t('clients.email')} />
      <TextField name="phone" kind="phone" label={t('clients.phone')} />
      <TextField name="address" kind="long" label={t('clients.address')} />
    </Card>
  );
}
