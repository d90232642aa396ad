import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormSheet, SelectField } from '../../components/ui';
import { saveClient } from '../../src/features/clients/api';
import { useClientPages, useClientRecord } from '../../src/features/clients/queries';
import { t } from '../../src/i18n';
import { useStore } from '../../src/shared/query/storeContext';
import ClientFields, { useClientForm } from './ClientFields';

function NewClientSheet({ name, onSave, onClose }) {
  const form = useClientForm({ name });
  return (
    <FormSheet title={t('clients.new')} {...{ form, onSave, onClose }}>
      <ClientFields />
    </FormSheet>
  );
}

/** The form's field `name`, a client's id, with a way to add the client on the spot. */
export default function ClientField({ name, ...field }) {
  const store = useStore();
  const { setValue } = useFormContext();
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const { data: chosen } = useClientRecord(useWatch({ name }));
  const { data: clients = [] } = useClientPages({ search });

  const options = clients.map((client) => ({
    value: client.id,
    label: client.name,
    detail: client.email ?? client.phone,
  }));
  const none =
    chosen && !field.required && !search ? [{ value: null, label: t('clients.none') }] : [];

  async function add(values) {
    const { id } = await saveClient(store, values);
    setValue(name, id, { shouldDirty: true, shouldValidate: true });
    await field.onPicked?.(id);
  }

  return (
    <>
      <SelectField
        name={name}
        label={t('clients.one')}
        display={chosen?.name}
        options={[...none, ...options]}
        search={search}
        onSearch={setSearch}
        emptyText={t('clients.empty')}
        action={{ title: t('clients.new'), icon: 'plus', onPress: () => setAdding(true) }}
        {...field}
      />
      {adding && <NewClientSheet name={search} onSave={add} onClose={() => setAdding(false)} />}
    </>
  );
}
