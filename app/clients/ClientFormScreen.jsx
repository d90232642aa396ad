import { FormScreen, LoadedScreen } from '../../components/ui';
import { saveClient } from '../../src/features/clients/api';
import { useClientRecord } from '../../src/features/clients/queries';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import { useStore } from '../../src/shared/query/storeContext';
import ClientFields, { useClientForm } from './ClientFields';

function ClientForm({ client, navigation }) {
  const store = useStore();
  const form = useClientForm(client);

  async function save(values) {
    const { id } = await saveClient(store, { ...values, id: client?.id });
    toast(t('clients.saved'));
    if (client) navigation.goBack();
    else navigation.replace('Client', { id });
  }

  return (
    <FormScreen title={t(client ? 'clients.edit' : 'clients.new')} form={form} onSave={save}>
      <ClientFields />
    </FormScreen>
  );
}

export default function ClientFormScreen({ navigation, route: { params } }) {
  const client = useClientRecord(params?.id);
  if (!params?.id) return <ClientForm navigation={navigation} />;
  return (
    <LoadedScreen title={t('clients.edit')} query={client}>
      {(loaded) => <ClientForm client={loaded} navigation={navigation} />}
    </LoadedScreen>
  );
}
