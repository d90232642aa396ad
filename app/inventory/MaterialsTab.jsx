import { useState } from 'react';
import { Button, Card, PagedList, Row } from '../../components/ui';
import { useSiteStockPages } from '../../src/features/inventory/queries';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { useAccess } from '../../src/shared/query/storeContext';
import ItemPickerSheet from './ItemPickerSheet';
import MoveSheet from './MoveSheet';
import NewItemSheet from './NewItemSheet';

export default function MaterialsTab({ project }) {
  const format = useFormat();
  const { isAdmin } = useAccess();
  const [picking, setPicking] = useState(false);
  const [creating, setCreating] = useState(false);
  const [move, setMove] = useState(null);

  function addToSite(item) {
    const canTransfer = Number(item.onHand) > 0;
    setMove({ item, reasons: canTransfer ? ['transfer', 'receive'] : ['receive'] });
  }

  function createItem() {
    setPicking(false);
    setCreating(true);
  }

  return (
    <>
      <PagedList
        query={useSiteStockPages(project.id)}
        action={
          isAdmin && { title: t('inventory.bring'), icon: 'plus', onPress: () => setPicking(true) }
        }
        empty={{
          icon: 'package',
          title: t('inventory.siteEmpty'),
          message: t(isAdmin ? 'inventory.siteEmptyHint' : 'inventory.siteEmptyForWorker'),
        }}
        renderRow={(item) => (
          <Card>
            <Row
              title={item.name}
              detail={`${t('inventory.available', { quantity: format.quantity(item.onHand, item.unit) })} · ${item.sku}`}
              right={
                <Button
                  variant="secondary"
                  title={t('inventory.move.use')}
                  accessibilityHint={item.name}
                  onPress={() => setMove({ item, reasons: ['use'] })}
                />
              }
            />
          </Card>
        )}
      />
      {picking && (
        <ItemPickerSheet
          onPick={addToSite}
          onClose={() => setPicking(false)}
          footer={
            <Button
              variant="secondary"
              icon="plus"
              title={t('inventory.add')}
              onPress={createItem}
            />
          }
        />
      )}
      {creating && (
        <NewItemSheet
          onCreated={(item) => setMove({ item, reasons: ['receive'] })}
          onClose={() => setCreating(false)}
        />
      )}
      {move && <MoveSheet {...move} siteId={project.id} onClose={() => setMove(null)} />}
    </>
  );
}
