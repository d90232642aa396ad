import { useState } from 'react';
import { z } from 'zod';
import { Card, SelectField, TextField } from '../../components/ui';
import { localCurrency } from '../../lib/locale';
import { useSession } from '../../providers/SessionProvider';
import { createWorkspace } from '../../src/features/workspaces/api';
import { t } from '../../src/i18n';
import { foldText } from '../../src/shared/db/search';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';

const schema = z.object({
  name: rules.text(),
  ownerName: rules.text({ optional: true }),
  currency: rules.choice(),
  taxRate: rules.percent({ optional: true }),
});

// Only currencies with two decimals, since every amount is kept in cents.
const CURRENCIES = Object.entries(t('auth.currencies')).map(([value, name]) => ({
  value,
  label: `${name} (${value})`,
}));
const currency = CURRENCIES.some(({ value }) => value === localCurrency) ? localCurrency : 'USD';

/** The form for a new workspace, and `create(values)`, which opens it. */
export function useWorkspaceForm() {
  const { device, user, openWorkspace } = useSession();
  const [ids] = useState(() => ({ id: device.newId(), memberId: device.newId() }));
  const form = useRuledForm(schema, { name: '', ownerName: '', currency, taxRate: '' });
  const create = async (values) =>
    openWorkspace((await createWorkspace(device, user, { ...values, ...ids })).membership);
  return { form, create };
}

export default function WorkspaceFields() {
  const [search, setSearch] = useState('');
  const options = CURRENCIES.filter(({ label }) =>
    foldText(label).includes(foldText(search.trim())),
  );
  return (
    <Card>
      <TextField required name="name" kind="name" label={t('auth.workspace.name')} />
      <TextField
        name="ownerName"
        kind="name"
        autoComplete="name"
        label={t('auth.workspace.ownerName')}
      />
      <SelectField
        required
        name="currency"
        label={t('auth.workspace.currency')}
        options={options}
        search={search}
        onSearch={setSearch}
      />
      <TextField
        name="taxRate"
        kind="decimal"
        suffix="%"
        placeholder="0"
        label={t('auth.workspace.taxRate')}
      />
    </Card>
  );
}
