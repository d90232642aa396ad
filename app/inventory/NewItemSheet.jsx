import { FormSheet } from '../../components/ui';
import { saveItem } from '../../src/features/inventory/api';
import { t } from '../../src/i18n';
import { useStore } from '../../src/shared/query/storeContext';
import ItemFields, { useItemForm } from './ItemFields';

/** Creates an inventory item over the current screen and passes the saved row to `onCreated`. */
export default function NewItemSheet({ onCreated, onClose }) {
  const store = useStore();
  const form = useItemForm();
  return (
    <FormSheet
      title={t('inventory.add')}
      form={form}
      onSave={(values) => saveItem(store, values).then(onCreated)}
      onClose={onClose}
    >
      <ItemFields />
    </FormSheet>
  );
}
