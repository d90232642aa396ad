import { z } from 'zod';
import { Card, FormScreen, LoadedScreen, Row, TextField } from '../../components/ui';
import { removeItem, saveItem } from '../../src/features/inventory/api';
import { useItem } from '../../src/features/inventory/queries';
import { t } from '../../src/i18n';
import { askToDelete, toast } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import { useStore } from '../../src/shared/query/storeContext';

const schema = z.object({
  name: rules.text(),
  sku: rules.text(),
  unit: rules.text({ max: 40 }),
  unitPrice: rules.decimal(),
  reorderLevel: rules.decimal({ optional: true }),
});

function ItemForm({
  item: { id, name = '', sku = '', unit = '', unitPrice, reorderLevel },
  navigation,
}) {
  const store = useStore();
  const format = useFormat();
  const form = useRuledForm(schema, {
    name,
    sku,
    unit,
    unitPrice: format.decimalText(unitPrice, 2),
    reorderLevel: format.decimalText(reorderLevel),
  });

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
      <Card>
        <TextField required name="name" label={t('inventory.name')} />
        <TextField
          required
          name="sku"
          kind="exact"
          autoCapitalize="characters"
          label={t('inventory.sku')}
        />
        <TextField
          required
          name="unit"
          kind="exact"
          label={t('inventory.unit')}
          placeholder={t('inventory.unitPlaceholder')}
        />
        <TextField required name="unitPrice" kind="decimal" label={t('inventory.unitPrice')} />
        <TextField name="reorderLevel" kind="decimal" label={t('inventory.reorderLevel')} />
      </Card>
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
