import { Card, FormScreen, LoadedScreen, Row } from '../../components/ui';
import { removeItem, saveItem } from '../../src/features/inventory/api';
import { useItem } from '../../src/features/inventory/queries';
import { t } from '../../src/i18n';
import { askToDelete, toast } from '../../src/shared/feedback/feedback';
import { useStore } from '../../src/shared/query/storeContext';
import ItemFields, { useItemForm } from './ItemFields';

function ItemForm({ item, navigation }) {
  const store = useStore();
  const form = useItemForm(item);
  const { id, name } = item;

  async function save(values) {
    const saved = await saveItem(store, { ...values, id });
    toast(t('inventory.saved'));
    navigation.popTo('Item', { id: saved.id });
  }

  async function remove() {
    if (!(await askToDelete(t('inventory.delete'), t('inventory.deleteQuestion', { name }))))
      return;
    await removeItem(store, id);
    toast(t('inventory.deleted'));
    navigation.popTo('Inventory');
  }

  return (
    <FormScreen title={t(id ? 'inventory.edit' : 'inventory.add')} form={form} onSave={save}>
      <ItemFields />
      {id && (
        <Card>
          <Row icon="trash-2" color="danger" title={t('inventory.delete')} onPress={remove} />
        </Card>
      )}
    </FormScreen>
  );
}

export default function ItemFormScreen({ navigation, route: { params } }) {
  const item = useItem(params?.id);
  return (
    <LoadedScreen title={t('inventory.edit')} query={params?.id ? item : { data: {} }}>
      {(loaded) => <ItemForm item={loaded} navigation={navigation} />}
    </LoadedScreen>
  );
}
