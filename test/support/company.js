// A workspace with a row in every table and an object in every bucket. Whatever a worker on the
// project `shared` must not see carries the word "hidden" or the amount 7,654.32.
import { PARTS_BUCKET, objectKey, partKey } from '#invoicing/objects.js';
import { saveClient } from '../../src/features/clients/api';
import { recordSending } from '../../src/features/documents/api';
import { recordPayment } from '../../src/features/payments/api';
import { saveProject } from '../../src/features/projects/api';
import { storeBytes } from '../../src/shared/media/localFiles';
import { uploadPending } from '../../src/shared/media/uploadPending';
import { callFunction } from '../../src/shared/server/callServer';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner, randomLogin } from './accounts';
import { addEstimate, addInvoice, signOff } from './documents';
import { addPhoto } from './evidence';
import { invite, newWorker } from './team';

const PRICE = '7654.32';
const CENTS = 765432;

const textFile = (store, variant, text) =>
  storeBytes(store, new TextEncoder().encode(text), { variant, mime: 'image/png' });

async function addSite(store, word, { clientId, itemId }) {
  const { id } = await saveProject(store, { name: `${word} roof`, clientId });
  await store.write(async (tx) => {
    await tx.insert('tasks', { projectId: id, title: `${word} task`, assigneeId: tx.memberId });
    const delivery = { itemId, toProjectId: id, quantity: '50', reason: 'receive' };
    await tx.insert('stock_moves', { ...delivery, note: `${word} delivery` });
  });
  return { id, photo: await addPhoto(store, id, { note: `${word} photo` }) };
}

async function addOffice(store, projectId) {
  const { workspaceId: id } = store;
  const logo = await textFile(store, 'logo', 'logo');
  const receipt = await textFile(store, 'receipt', 'hidden receipt');
  const signature = await textFile(store, 'signature', 'hidden signature');
  return store.write(async (tx) => {
    await tx.save('brandings', { id, logoFileId: logo.id });
    await tx.insert('files', { ...logo, ownerTable: 'brandings', ownerId: id });
    await tx.update('business_settings', id, { taxId: 'hidden', signatureFileId: signature.id });
    await tx.insert('files', { ...signature, ownerTable: 'business_settings', ownerId: id });
    const expense = await tx.insert('expenses', {
      ...{ projectId, amount: CENTS, taxAmount: 0, spentOn: tx.today() },
      ...{ category: 'materials', vendor: 'Hidden Supply', receiptFileId: receipt.id },
    });
    await tx.insert('files', { ...receipt, ownerTable: 'expenses', ownerId: expense.id });
    return expense;
  });
}

/** A file whose one part has arrived and waits to be joined. */
async function addUnjoinedFile(store, expense) {
  const values = await textFile(store, 'receipt', 'hidden part');
  const file = await store.write((tx) =>
    tx.insert('files', { ...values, ownerTable: 'expenses', ownerId: expense.id }),
  );
  await syncOnce(store);
  const key = partKey(objectKey(store.workspaceId, file), 0);
  const { error } = await store.supabase.storage.from(PARTS_BUCKET).upload(key, 'hidden part');
  if (error) throw error;
  return file;
}

/** Fills the workspace of `owner`, which must be on Premium, and syncs it. */
export async function furnish(owner) {
  const { store } = owner;
  const { id: itemId } = await store.write(async (tx) => {
    const item = await tx.insert('inventory_items', {
      sku: 'RC-1',
      name: 'Ridge cap',
      unit: 'box',
    });
    return tx.insert('inventory_prices', { id: item.id, unitPrice: PRICE });
  });
  const client = await saveClient(store, { name: 'Dana Reyes', email: 'hidden@example.com' });
  const otherClient = await saveClient(store, { name: 'Hidden Client' });
  const shared = await addSite(store, 'Shared', { clientId: client.id, itemId });
  const unshared = await addSite(store, 'Hidden', { clientId: otherClient.id, itemId });
  const expense = await addOffice(store, shared.id);

  const billed = {
    clientId: client.id,
    projectId: shared.id,
    evidenceIds: [shared.photo.id],
    lines: [{ description: 'Hidden line', unitPrice: PRICE, inventoryItemId: itemId }],
  };
  const [invoice, estimate] = [await addInvoice(store, billed), await addEstimate(store, billed)];
  await syncOnce(store);
  await recordSending(store, invoice.id);
  await signOff(store, await store.get('documents', estimate.id));
  await recordPayment(store, {
    ...{ documentId: invoice.id, amount: CENTS, method: 'check', reference: 'hidden' },
    photo: await textFile(store, 'check', 'hidden check'),
  });
  await syncOnce(store);
  await uploadPending(store);

  const link = await callFunction(store.supabase, 'portal-link', { documentId: invoice.id });
  return {
    ...{ owner, workspaceId: store.workspaceId, shared, unshared, invoice },
    portalToken: link.url.match(/[\da-f]{64}/)[0],
    unjoined: await addUnjoinedFile(store, expense),
    invitation: await invite(owner, `hidden-${randomLogin().email}`, 'admin'),
  };
}

/** A furnished workspace with a `teammate` on both of its projects. */
export async function newCompany() {
  const company = await furnish(await newOwner({ plan: 'premium' }));
  const projectIds = [company.shared.id, company.unshared.id];
  const teammate = await newWorker(company.owner, { name: 'Hidden Teammate', projectIds });
  return { ...company, teammate };
}

/** The prices, documents, payments, people and unshared work that `text` gives away. */
export function secretsIn(text, { owner, teammate, invoice, unshared, invitation, portalToken }) {
  const people = [owner, teammate].flatMap(({ user }) => [user.id, user.email]);
  const secrets = [
    ...['hidden', 'Sam Ortiz', '(INV|EST)-000\\d', `(?<![\\da-f])(${CENTS}|7654\\.32)(?![\\da-f])`],
    ...[...people, invoice.id, unshared.id, unshared.photo.id, invitation.inviteCode, portalToken],
  ];
  return text.match(new RegExp(secrets.join('|'), 'gi')) ?? [];
}
