import { randomBytes } from 'node:crypto';
import { dueDateOf } from '#invoicing/dates.js';
import { buildSignoffContent } from '#invoicing/ledger/content.js';
import { saveClient } from '../../src/features/clients/api';
import { voidDocument } from '../../src/features/documents/api';
import { readSettlement, recordPayment } from '../../src/features/payments/api';
import { countAwaitedPictures, shareToPortal } from '../../src/features/portal/api';
import { saveProject } from '../../src/features/projects/api';
import { fileOf, storeBytes } from '../../src/shared/media/localFiles';
import { dataUriOf } from '../../src/shared/media/openFile';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner, setPlan, sql } from '../support/accounts';
import { addEstimate, addInvoice } from '../support/documents';
import { addPhoto } from '../support/evidence';
import { openPortal, tokenOf } from '../support/portal';
import { addClip, noSignal, storedKeys, syncWithFiles, watchedNetwork } from '../support/uploads';

let store;

beforeAll(async () => {
  ({ store } = await newOwner());
});

const share = async (document, options) => (await shareToPortal(store, document.id, options)).url;
const signoffsOf = ({ id }) => sql('select * from signoffs where document_id = $1', [id]);
const age = (link, days) =>
  sql(
    'update private.portal_links set expires_at = expires_at - make_interval(days => $2) where token = $1',
    [tokenOf(link), days],
  );
const change = (table, id, values) =>
  store.write((tx) => tx.update(table, id, values)).then(() => syncOnce(store));

async function settled({ id }) {
  await syncOnce(store);
  return readSettlement(store, id);
}

test('an estimate goes from sent to viewed to approved, and a link preview views nothing', async () => {
  const estimate = await addEstimate(store, { taxRate: '8.25', depositPercent: '50' });
  const link = await share(estimate);
  const portal = await openPortal(link);
  await portal.post(
    { action: 'viewed' },
    { 'User-Agent': 'facebookexternalhit/1.1 Twitterbot/1.0' },
  );
  expect((await settled(estimate)).status).toBe('sent');

  await Promise.all([portal.post({ action: 'viewed' }), portal.post({ action: 'viewed' })]);
  expect((await settled(estimate)).status).toBe('viewed');
  await expect(voidDocument(store, estimate.id)).rejects.toThrow('has seen this estimate');

  expect((await portal.sign({ comment: ' Start Monday ' })).status).toBe(200);
  const { status, signoff } = await settled(estimate);
  expect(status).toBe('approved');
  expect(signoff).toMatchObject({ channel: 'portal', comment: 'Start Monday', createdBy: null });
  expect(signoff.content).toEqual(buildSignoffContent(estimate, []));
  const signature = await store.get('files', signoff.signatureFileId);
  expect(await dataUriOf(store, signature)).toMatch(/^data:image\/svg\+xml;base64,PHN2Zy/);
  expect(
    await store.all(
      'select action from {activity_entries} where createdBy is null order by createdAt',
    ),
  ).toEqual([{ action: 'viewed' }, { action: 'approved' }]);
  expect((await openPortal(link)).html).not.toContain('<form');
});

test('sharing that loses the signal either fails and leaves a draft, or gives the link', async () => {
  const network = watchedNetwork();
  const phone = (await newOwner({ fetch: network.fetch })).store;
  const { id } = await addInvoice(phone);
  network.intercept = ({ url }, send) => (url.endsWith('portal-link') ? noSignal() : send());
  await expect(shareToPortal(phone, id)).rejects.toMatchObject({ code: 'offline' });
  expect((await readSettlement(phone, id)).status).toBe('draft');

  network.intercept = ({ url }, send) => {
    if (url.endsWith('portal-link')) network.intercept = noSignal;
    return send();
  };
  expect((await openPortal((await shareToPortal(phone, id)).url)).status).toBe(200);
  expect((await readSettlement(phone, id)).status).toBe('sent');
});

test('ten sign-offs at once record one, and leave one signature', async () => {
  const estimate = await addEstimate(store);
  const portal = await openPortal(await share(estimate));
  const before = await storedKeys(store.workspaceId);
  const answers = await Promise.all(
    Array.from({ length: 10 }, (_, at) =>
      portal.sign({ decision: at % 2 ? 'approved' : 'declined' }),
    ),
  );
  expect(answers.filter(({ hint }) => hint === 'signed')).toHaveLength(9);
  expect(await signoffsOf(estimate)).toHaveLength(1);
  expect(await storedKeys(store.workspaceId)).toHaveLength(before.length + 1);
});

test('a faulty answer is refused with its cause, and declining needs no signature', async () => {
  const estimate = await addEstimate(store);
  const portal = await openPortal(await share(estimate));
  const scribble = (length) => [Array.from({ length }, (_, at) => [at % 300, at % 70])];
  const cases = [
    [{ strokes: [] }, 'Sign in the box first.'],
    [{ strokes: [[[5, 5]]] }, 'Sign in the box first.'],
    [{ strokes: scribble(5001) }, 'too large'],
    [{ strokes: scribble(200_000) }, 'too large'],
    [{ strokes: '<svg/>' }, 'could not be read'],
    [{ signerName: ' ' }, 'Type your name.'],
    [{ signerName: '王'.repeat(201) }, 'at most 200'],
    [{ comment: 'a'.repeat(10_001) }, 'at most 10,000'],
    [{ decision: 'paid' }, 'could not read'],
  ];
  for (const [answer, cause] of cases) expect((await portal.sign(answer)).message).toContain(cause);
  expect(await signoffsOf(estimate)).toEqual([]);

  await portal.sign({ decision: 'declined', strokes: [], signerName: `${'王'.repeat(200)}\0` });
  expect((await settled(estimate)).status).toBe('declined');
});

test('a page opened before an edit cannot be signed, but a payment meanwhile is no edit', async () => {
  const project = await saveProject(store, { name: 'Maple Street' });
  const photo = await addPhoto(store, project.id);
  const invoice = await addInvoice(store, { evidenceIds: [photo.id] });
  const link = await share(invoice);

  let portal = await openPortal(link);
  await change('documents', invoice.id, { taxRate: '20' });
  expect(await portal.sign()).toMatchObject({ status: 409, hint: 'changed' });

  portal = await openPortal(link);
  await change('evidence', photo.id, { note: 'Rot under the ridge' });
  expect(await portal.sign()).toMatchObject({ status: 409, hint: 'changed' });

  portal = await openPortal(link);
  await recordPayment(store, { documentId: invoice.id, amount: 10_000, method: 'cash' });
  await syncOnce(store);
  expect((await portal.sign()).status).toBe(200);

  // A phone that had not heard of the sign-off edits again.
  await change('documents', invoice.id, { taxRate: '50' });
  await change('evidence', photo.id, { note: 'Rot everywhere' });
  const { html } = await openPortal(link);
  expect(html).toContain('Rot under the ridge');
  expect(html).toContain('$140.00');
  expect(html).not.toContain('$300.00');
});

describe('a link that no longer opens', () => {
  async function expectClosed(link, portal, status, words) {
    const page = await openPortal(link);
    expect(page.status).toBe(status);
    expect(page.html).toContain(words);
    expect(page.html).not.toMatch(/Summit|Dana|EST-/);
    expect((await (portal ?? page).sign()).status).toBe(status);
    expect((await page.post({ action: 'viewed' })).status).toBe(status);
  }

  test('on day 91, though it did on day 90; sharing again gives a new one', async () => {
    const estimate = await addEstimate(store);
    const link = await share(estimate);
    expect(await share(estimate)).toBe(link);
    await age(link, 89);
    const renewed = await share(estimate);
    const portal = await openPortal(link);
    expect(portal.status).toBe(200);
    await age(link, 1);
    await expectClosed(link, portal, 410, 'This link has expired');
    expect((await openPortal(renewed)).status).toBe(200);
  });

  test('once it is reissued', async () => {
    const estimate = await addEstimate(store);
    const link = await share(estimate);
    const portal = await openPortal(link);
    const reissued = await share(estimate, { reissue: true });
    await expectClosed(link, portal, 410, 'This link has expired');
    expect((await openPortal(reissued)).status).toBe(200);
  });

  test('once its document is void, on a device that had not heard of the view', async () => {
    const estimate = await addEstimate(store);
    const link = await share(estimate);
    const portal = await openPortal(link);
    await portal.post({ action: 'viewed' });
    await voidDocument(store, estimate.id);
    await expect(share(estimate)).rejects.toThrow('A void document cannot be shared.');
    await expectClosed(link, portal, 410, 'withdrawn');
  });

  test('when its token is guessed or cut short', async () => {
    const link = await share(await addEstimate(store));
    for (const token of [randomBytes(32).toString('hex'), tokenOf(link).slice(1), '', '%00']) {
      await expectClosed(link.replace(tokenOf(link), token), null, 404, 'could not find');
    }
    expect((await openPortal(`${link}.`)).status).toBe(200);
  });

  test('while the workspace is on Free', async () => {
    const other = (await newOwner()).store;
    const estimate = await addEstimate(other);
    const { url } = await shareToPortal(other, estimate.id);
    await setPlan(other.workspaceId, 'free');
    await expectClosed(url, null, 410, 'Please contact your contractor');
    await expect(shareToPortal(other, estimate.id)).rejects.toMatchObject({ need: 'sync' });
    await setPlan(other.workspaceId, 'professional');
    expect((await openPortal(url)).status).toBe(200);
  });
});

test('the page has the ledger’s figures, and nothing of the client’s other documents', async () => {
  const lines = Array(2).fill({ quantity: '2.5', unitPrice: '40.01' });
  const small = await addInvoice(store, { lines, taxRate: '0', notes: 'Gate code 4417' });
  expect((await openPortal(await share(small))).html).toContain('$200.06');

  const overdue = await addInvoice(store, {
    clientId: small.clientId,
    lines: [{ unitPrice: '1000' }],
    taxRate: '0',
    lateFeePercent: '1.5',
    issueDate: dueDateOf(store.today(), -45),
  });
  await recordPayment(store, {
    documentId: overdue.id,
    amount: 40_000,
    method: 'cash',
    note: 'Slow payer',
  });
  await share(overdue);
  await share(overdue);
  const { html } = await openPortal(await share(overdue));
  expect(html).toMatch(/Late fee<\/dt><dd>\$9\.00.*Balance due<\/dt><dd>\$609\.00/s);
  for (const secret of ['200.06', 'Gate code', 'Slow payer', store.workspaceId]) {
    expect(html).not.toContain(secret);
  }
});

test('a link gives stamped copies of its own evidence, and never an original', async () => {
  const project = await saveProject(store, { name: 'Maple Street' });
  const [attached, other] = [await addPhoto(store, project.id), await addPhoto(store, project.id)];
  const clip = await addClip(store, project.id, 1000);
  const addCopy = async (variant, mime) => {
    const file = await storeBytes(store, new Uint8Array(randomBytes(50)), { variant, mime });
    await store.write((tx) =>
      tx.insert('files', { ...file, ownerTable: 'evidence', ownerId: clip.ownerId }),
    );
    await syncWithFiles(store);
    return file;
  };
  const estimate = await addEstimate(store, { evidenceIds: [attached.id, clip.ownerId] });
  const link = await share(estimate);
  expect((await openPortal(link)).html).toContain('not available yet');
  expect(await countAwaitedPictures(store, estimate.evidenceIds)).toBe(2);

  const frame = await addCopy('print', 'image/jpeg');
  expect(await countAwaitedPictures(store, estimate.evidenceIds)).toBe(0);
  const portal = await openPortal(link);
  expect(portal.html).toContain(`${frame.id}"><i`);
  const statusOf = async ({ id }, variant) =>
    (await portal.file((await fileOf(store, id, variant)).id)).status;
  expect(await statusOf(attached, 'stamped')).toBe(200);
  expect(await statusOf(attached, 'original')).toBe(404);
  expect(await statusOf(other, 'stamped')).toBe(404);
  expect((await portal.file(clip.id)).status).toBe(404);

  const stampedClip = await addCopy('stamped', 'video/mp4');
  expect((await openPortal(link)).html).toContain(`${stampedClip.id}#video`);
  await share(estimate, { reissue: true });
  expect(await statusOf(attached, 'stamped')).toBe(410);
});

test('users’ text stays text', async () => {
  const typed = '<img src=x onerror=alert(1)>';
  const client = await saveClient(store, { name: 'Łucja 王', address: typed });
  const estimate = await addEstimate(store, {
    clientId: client.id,
    notes: `</script>${typed}`,
    lines: [{ description: typed }],
  });
  const link = await share(estimate);
  await (await openPortal(link)).sign({ signerName: typed, comment: typed });
  const { html } = await openPortal(link);
  expect(html).toContain('Łucja 王');
  expect(html).not.toContain(typed);
  expect(html.split('&lt;img src=x onerror=alert(1)&gt;')).toHaveLength(7);
});
