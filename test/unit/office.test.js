import fc from 'fast-check';
import { listActivity } from '../../src/features/activity/api';
import { sentenceOf } from '../../src/features/activity/sentence';
import { readExpenseTotals, removeExpense, saveExpense } from '../../src/features/expenses/api';
import { readItem, removeItem, saveItem } from '../../src/features/inventory/api';
import { moveStock } from '../../src/features/inventory/moves';
import { readProject, saveProject } from '../../src/features/projects/api';
import { listAssignableMembers, saveTask, setTaskDone } from '../../src/features/tasks/api';
import { takeOverNumbering } from '../../src/shared/db/numbering';
import { putRows } from '../../src/shared/db/rows';
import { localStore, setLocalPlan } from '../support/device';
import { addInvoice } from '../support/documents';

const SHINGLES = { name: 'Shingles', sku: 'SH-1', unit: 'bundle', unitPrice: '38.5' };

test('a SKU is unique whatever its case, until its item is deleted', async () => {
  const store = await localStore();
  const { id } = await saveItem(store, SHINGLES);
  await saveItem(store, { ...SHINGLES, id, unitPrice: '40' });
  await expect(saveItem(store, { ...SHINGLES, sku: 'sh-1' })).rejects.toMatchObject({
    field: 'sku',
  });
  await removeItem(store, id);
  await expect(saveItem(store, SHINGLES)).resolves.toMatchObject({ sku: 'SH-1' });
});

test('stock is exact and never below zero, whatever moves are tried', async () => {
  const store = await localStore();
  const places = [
    null,
    (await saveProject(store, { name: 'Oak' })).id,
    (await saveProject(store, { name: 'Elm' })).id,
  ];
  const move = fc.record({
    reason: fc.constantFrom('receive', 'transfer', 'use', 'adjust'),
    from: fc.nat(2),
    to: fc.nat(2),
    tenths: fc.nat(30),
  });

  const holds = async (moves) => {
    const { id: itemId } = await saveItem(store, { ...SHINGLES, sku: store.newId() });
    let model = [0, 0, 0];
    for (const { reason, from, to, tenths } of moves) {
      const next = [...model];
      if (reason === 'use' || reason === 'transfer') next[from] -= tenths;
      if (reason !== 'use') next[to] = reason === 'adjust' ? tenths : next[to] + tenths;
      const valid = Math.min(...next) >= 0 && next.join() !== model.join();
      const attempt = moveStock(store, {
        itemId,
        reason,
        fromProjectId: places[from],
        toProjectId: places[to],
        quantity: String(tenths / 10),
      });
      expect(
        await attempt.then(
          () => 'saved',
          (error) => error.name,
        ),
      ).toBe(valid ? 'saved' : 'Refusal');
      if (valid) model = next;
    }
    const found = (await readItem(store, itemId)).places;
    expect(
      places.map((id) => found.find(({ projectId }) => projectId === id)?.onHand ?? '0'),
    ).toEqual(model.map((tenths) => String(tenths / 10)));
  };
  await fc.assert(fc.asyncProperty(fc.array(move, { minLength: 12 }), holds), {
    seed: 8,
    numRuns: 20,
  });
});

test('expense totals follow edits, moves and deletions, and outlive a downgrade', async () => {
  const store = await localStore({
    plan: 'premium',
    now: () => Date.parse('2027-03-15T12:00:00Z'),
  });
  const { id: projectId } = await saveProject(store, { name: 'Oak' });
  const spend = (values) =>
    saveExpense(store, { category: 'materials', spentOn: '2027-03-01', projectId, ...values });
  const first = await spend({ amount: 10010 });
  await spend({ amount: 2020, category: 'travel', spentOn: '2027-02-28' });
  await removeExpense(store, await spend({ amount: 999 }));
  await spend({ id: first.id, amount: 10011, projectId: null });
  await expect(spend({ amount: 100, taxAmount: 101 })).rejects.toMatchObject({
    field: 'taxAmount',
  });

  await setLocalPlan(store, 'professional');
  await expect(spend({ amount: 1 })).rejects.toMatchObject({ need: 'expenses' });
  expect(await readExpenseTotals(store, { period: 'month' })).toEqual([
    { category: 'materials', amount: 10011 },
  ]);
  expect(await readExpenseTotals(store, { projectId })).toEqual([
    { category: 'travel', amount: 2020 },
  ]);
});

test('a worker completes a task but cannot edit it, and the log says so plainly', async () => {
  const store = await localStore({ plan: 'professional' });
  const { id: projectId } = await saveProject(store, { name: '100% %{amount}' });
  const { id } = await saveTask(store, { projectId, title: 'Tarp' });
  await store.transaction((tx) => tx.run("update {members} set role = 'field'"));

  await expect(saveTask(store, { id, title: 'Nap' })).rejects.toMatchObject({ code: 'role' });
  await setTaskDone(store, id, true);
  expect((await readProject(store, projectId)).openTasks).toBe(0);
  const entries = [
    ...(await listActivity(store, { limit: 9 })),
    { entityType: 'signoffs', action: 'approved', label: 'EST-0001' },
  ];
  expect(entries.map((entry) => sentenceOf(entry, { memberId: 'another', money: String }))).toEqual(
    [
      'Sam Ortiz completed the task Tarp',
      'Sam Ortiz added the task Tarp',
      'Sam Ortiz added the project 100% %{amount}',
      'The client approved EST-0001',
    ],
  );
});

test('a task’s activity entry names its project', async () => {
  const store = await localStore();
  const project = await saveProject(store, { name: 'Oak' });
  await saveTask(store, { projectId: project.id, title: 'Tarp' });

  expect(await listActivity(store, { limit: 1 })).toMatchObject([
    { label: 'Tarp', projectName: 'Oak' },
  ]);
});

test('a task can be assigned to an invited member but not to a removed one', async () => {
  const store = await localStore({ plan: 'professional' });
  const project = await saveProject(store, { name: 'Oak' });
  const owner = await store.get('members', store.memberId);
  await store.transaction((tx) =>
    putRows(tx, 'members', [
      { ...owner, id: store.newId(), name: 'Ana Cruz', status: 'invited' },
      { ...owner, id: store.newId(), name: 'Lee Park', status: 'removed' },
    ]),
  );

  const members = await listAssignableMembers(store, project.id);
  expect(members.map(({ name }) => name)).toEqual(['Ana Cruz', 'Sam Ortiz']);
});

test('an activity entry shows the final number of a document created offline', async () => {
  const store = await localStore({ plan: 'professional' });
  await addInvoice(store);
  await store.transaction(takeOverNumbering);

  expect(await listActivity(store, { limit: 1 })).toMatchObject([{ label: 'INV-0001' }]);
});
