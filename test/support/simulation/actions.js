// What people do between syncs, through the app's own code. Each action gets `{ store, random, any,
// text }`: `any(table, condition)` picks a live row or calls the action off, and `text()` is a value
// that nobody has typed before, by which the checks follow an edit.
import { saveBranding, saveBusiness } from '../../../src/features/branding/api';
import { removeClient, saveClient } from '../../../src/features/clients/api';
import * as documents from '../../../src/features/documents/api';
import * as evidence from '../../../src/features/evidence/api';
import { removeExpense, saveExpense } from '../../../src/features/expenses/api';
import { removeItem, saveItem } from '../../../src/features/inventory/api';
import { moveStock } from '../../../src/features/inventory/moves';
import * as payments from '../../../src/features/payments/api';
import { removeProject, saveProject } from '../../../src/features/projects/api';
import { removeTask, saveTask, setTaskDone } from '../../../src/features/tasks/api';
import { setAssignments } from '../../../src/features/team/assignments';
import { storeBytes } from '../../../src/shared/media/localFiles';
import { addEstimate, addInvoice, signOff } from '../documents';

/** A sealed photo whose original is a few bytes. Resolves to its row. */
export async function addTinyPhoto(store, projectId) {
  const bytes = new TextEncoder().encode(store.newId());
  const original = await storeBytes(store, bytes, { variant: 'original', mime: 'image/jpeg' });
  return store.write(async (tx) => {
    const photo = await tx.insert('evidence', {
      projectId,
      type: 'photo',
      source: 'camera',
      capturedAt: tx.now(),
      utcOffsetMinutes: -360,
      locationState: 'off',
      sha256: original.sha256,
    });
    await tx.insert('files', { ...original, ownerTable: 'evidence', ownerId: photo.id });
    return photo;
  });
}

const STOCKED = 'id in (select place from {stock_levels})';

const mark = (text) => ({ type: 'text', x: 0.5, y: 0.5, text });

export const WORKER_ACTIONS = {
  takePhoto: async ({ store, any }) => addTinyPhoto(store, await any('projects')),
  describePhoto: async ({ store, any, text }) =>
    evidence.describeEvidence(store, await any('evidence'), { note: text() }),
  async drawOnPhoto({ store, any, text }) {
    const id = await any('evidence');
    let marks = [];
    for (const log of [true, false, false]) {
      marks = [...marks, mark(text())];
      await evidence.saveMarks(store, id, marks, { log });
    }
  },
  movePhoto: async ({ store, any }) =>
    evidence.moveEvidence(store, [await any('evidence')], await any('projects')),
  deletePhoto: async ({ store, any }) => evidence.removeEvidence(store, [await any('evidence')]),
  tickTask: async ({ store, any, random }) =>
    setTaskDone(store, await any('tasks'), random.chance(0.7)),
  takeStock: async ({ store, any }) =>
    moveStock(store, {
      reason: 'use',
      itemId: await any('inventory_items'),
      fromProjectId: await any('projects', STOCKED),
      quantity: '3.5',
    }),
};

const pay = async ({ store, any, random }) =>
  payments.recordPayment(store, {
    documentId: await any('documents'),
    amount: 100 + random.below(15_000),
    method: 'cash',
  });

export const ADMIN_ACTIONS = {
  ...WORKER_ACTIONS,
  renameBusiness: ({ store, text }) => saveBusiness(store, { name: text(), address: text() }),
  rebrand: ({ store, random }) =>
    saveBranding(store, { primaryColor: `#${100_000 + random.below(899_999)}` }, {}),
  addClient: ({ store, text }) => saveClient(store, { name: text() }),
  editClient: async ({ store, any, text }) =>
    saveClient(store, { id: await any('clients'), name: text() }),
  deleteClient: async ({ store, any }) => removeClient(store, await any('clients')),
  addProject: async ({ store, any, text }) =>
    saveProject(store, { name: text(), clientId: await any('clients') }),
  editProject: async ({ store, any, text }) =>
    saveProject(store, { id: await any('projects'), name: text() }),
  deleteProject: async ({ store, any }) => removeProject(store, await any('projects')),
  assign: async ({ store, any, random }) =>
    setAssignments(store, [
      {
        projectId: await any('projects'),
        memberId: await any('members', "role = 'field'"),
        assigned: random.chance(0.5),
      },
    ]),
  addTask: async ({ store, any, text }) =>
    saveTask(store, { projectId: await any('projects'), title: text() }),
  editTask: async ({ store, any, text }) =>
    saveTask(store, { id: await any('tasks'), title: text() }),
  deleteTask: async ({ store, any }) => removeTask(store, await any('tasks')),

  addInvoice: async ({ store, any }) =>
    addInvoice(store, { clientId: await any('clients'), projectId: await any('projects') }),
  addEstimate: async ({ store, any }) => addEstimate(store, { clientId: await any('clients') }),
  editDocument: async ({ store, any, text }) =>
    documents.saveDocument(store, { id: await any('documents'), notes: text() }),
  attachPhoto: async ({ store, any }) =>
    documents.attachEvidence(store, await any('documents'), [await any('evidence')]),
  send: async ({ store, any }) => documents.recordSending(store, await any('documents')),
  void: async ({ store, any }) => documents.voidDocument(store, await any('documents')),
  sign: async ({ store, any }) =>
    signOff(store, await store.get('documents', await any('documents', "kind = 'estimate'"))),
  convert: async ({ store, any }) =>
    documents.convertEstimate(store, await any('documents', "status = 'approved'")),
  pay,
  payAgain: pay,
  bounce: async ({ store, any }) =>
    payments.reversePayment(store, await any('payments', "kind = 'payment' and id = groupId"), {
      reason: 'mistake',
    }),
  correct: async ({ store, any, random }) =>
    payments.correctPayment(store, await any('payments', "kind = 'payment' and id = groupId"), {
      amount: 100 + random.below(15_000),
    }),

  async spend({ store, any, random, text }) {
    const expense = { category: 'travel', amount: 4200, spentOn: store.today(), vendor: text() };
    const id = random.chance(0.5)
      ? (await store.first('select id from {expenses}'))?.id
      : undefined;
    await saveExpense(store, { ...expense, id, projectId: await any('projects') });
  },
  deleteExpense: async ({ store, any }) =>
    removeExpense(store, await store.get('expenses', await any('expenses'))),
  // So few SKUs that two devices sometimes pick the same.
  addItem: ({ store, random, text }) =>
    saveItem(store, { sku: `S-${random.below(3)}`, name: text(), unit: 'box', unitPrice: '38.50' }),
  async editItem({ store, any, random, text }) {
    const { id, sku } = await store.get('inventory_items', await any('inventory_items'));
    await saveItem(store, { id, sku, name: text(), unitPrice: `${random.below(900)}.125` });
  },
  deleteItem: async ({ store, any }) => removeItem(store, await any('inventory_items')),
  receiveStock: async ({ store, any }) =>
    moveStock(store, {
      reason: 'receive',
      itemId: await any('inventory_items'),
      toProjectId: await any('projects'),
      quantity: '5',
    }),
  transferStock: async ({ store, any, random }) =>
    moveStock(store, {
      reason: 'transfer',
      itemId: await any('inventory_items'),
      fromProjectId: await any('projects', STOCKED),
      toProjectId: random.chance(0.5) ? await any('projects') : null,
      quantity: '2',
    }),
  countStock: async ({ store, any, random }) =>
    moveStock(store, {
      reason: 'adjust',
      itemId: await any('inventory_items'),
      toProjectId: await any('projects', STOCKED),
      quantity: String(random.below(8)),
    }),
};

/** The first device does these before the others join, so that every table has a row to fight over. */
export const OPENING = `renameBusiness rebrand addClient addClient addProject addProject addTask
  takePhoto addInvoice attachPhoto pay addEstimate sign spend addItem receiveStock`.split(/\s+/);
