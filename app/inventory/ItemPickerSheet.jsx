import { useState } from 'react';
import { PickerSheet } from '../../components/ui';
import { useItemPages } from '../../src/features/inventory/queries';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';

/** Calls `onPick` with an inventory item: `{ id, name, sku, unit, unitPrice }`. */
export default function ItemPickerSheet({ onPick, ...sheet }) {
  const format = useFormat();
  const [search, setSearch] = useState('');
  const { data: items = [] } = useItemPages(search);
  return (
    <PickerSheet
      title={t('inventory.title')}
      options={items.map(({ id, name, sku, unit, unitPrice }) => ({
        value: id,
        label: name,
        detail: `${sku} · ${format.price(unitPrice)} / ${unit}`,
      }))}
      search={search}
      onSearch={setSearch}
      emptyText={t('inventory.empty')}
      onPick={(id) => onPick(items.find((item) => item.id === id))}
      {...sheet}
    />
  );
}
