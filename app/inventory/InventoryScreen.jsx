import { useState } from 'react';
import { ListCard, ListColumns, PagedList, Screen, SearchBox } from '../../components/ui';
import { useItemPages } from '../../src/features/inventory/queries';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';

export default function InventoryScreen({ navigation }) {
  const format = useFormat();
  const [search, setSearch] = useState('');
  const items = useItemPages(search);
  const any = items.data?.length > 0;
  const isEmpty = !search && !items.isPlaceholderData && !any;
  const createAction = { title: t('inventory.add'), onPress: () => navigation.navigate('NewItem') };
  return (
    <Screen
      scroll={false}
      width="wide"
      title={t('inventory.title')}
      action={!isEmpty && createAction}
    >
      <PagedList
        query={items}
        filtered={Boolean(search)}
        empty={{
          icon: 'package',
          title: t('inventory.empty'),
          message: t('inventory.emptyHint'),
          action: createAction,
        }}
        header={
          <>
            {!isEmpty && (
              <SearchBox label={t('inventory.search')} value={search} onChange={setSearch} />
            )}
            {any && (
              <ListColumns
                title={t('inventory.item')}
                details={[t('inventory.sku')]}
                note={t('inventory.onHand')}
                amount={t('inventory.unitPrice')}
                pill=""
              />
            )}
          </>
        }
        renderRow={(item) => (
          <ListCard
            title={item.name}
            details={[item.sku]}
            note={t('inventory.available', { quantity: format.quantity(item.onHand, item.unit) })}
            amount={item.unitPrice && format.price(item.unitPrice)}
            pill={item.low && { tone: 'warning', label: t('inventory.low') }}
            onPress={() => navigation.navigate('Item', { id: item.id })}
          />
        )}
      />
    </Screen>
  );
}
