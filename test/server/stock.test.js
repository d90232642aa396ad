import { listSiteStock, readItem, saveItem } from '../../src/features/inventory/api';
import { moveStock } from '../../src/features/inventory/moves';
import { saveProject } from '../../src/features/projects/api';
import { unsentCount } from '../../src/shared/sync/outbox';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner } from '../support/accounts';
import { newWorker } from '../support/team';

test('when two offline devices each use 4 of 5, the later move is undone and explained', async () => {
  const owner = await newOwner();
  const { id: projectId } = await saveProject(owner.store, { name: 'Oak Street' });
  const { id: itemId } = await saveItem(owner.store, {
    name: 'Shingles',
    sku: 'SH-1',
    unit: 'bundle',
    unitPrice: '38.5',
  });
  await moveStock(owner.store, {
    itemId,
    reason: 'receive',
    toProjectId: projectId,
    quantity: '5',
  });
  const worker = await newWorker(owner, { projectIds: [projectId] });

  const stores = [owner.store, worker.store];
  for (const store of stores)
    await moveStock(store, { itemId, reason: 'use', fromProjectId: projectId, quantity: '4' });
  for (const store of [...stores, owner.store]) await syncOnce(store);

  for (const store of stores) {
    expect(await listSiteStock(store, { projectId, limit: 9 })).toMatchObject([{ onHand: '1' }]);
    expect(await unsentCount(store)).toBe(0);
  }
  expect((await readItem(worker.store, itemId)).unitPrice).toBeNull();
  expect(JSON.stringify(await worker.store.all('select * from {sync_notices}'))).toContain(
    'only 1 was left, and this move needed 4',
  );
});
