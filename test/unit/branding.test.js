import { documentEmail } from '#invoicing/paper/email.js';
import {
  currentLook,
  looksDated,
  readProfile,
  refreshLook,
  saveBranding,
  saveBusiness,
} from '../../src/features/branding/api';
import { recordSending } from '../../src/features/documents/api';
import { documentPaper } from '../../src/features/paper/api';
import { readSettlement } from '../../src/features/payments/api';
import { BUSINESS, NAVY, ORANGE, addNumbered, brand, logoPng } from '../support/branding';
import { localStore, setLocalPlan } from '../support/device';

const GREEN = '#1D5137';

async function brandedStore() {
  const now = Date.parse('2027-03-01T12:00:00');
  let ticks = 0;
  const store = await localStore({ plan: 'professional', now: () => now + (ticks += 1) });
  await brand(store, await logoPng(500, 100), { templateId: 'modern' });
  return store;
}

const htmlOf = async (store, { id }) => (await documentPaper(store, id)).html;
const logoIn = (html) => html.match(/<img src="([^"]+)" alt="Logo">/)?.[1];

test('a sent document keeps its look and details until it is refreshed; a draft follows', async () => {
  const store = await brandedStore();
  const [sent, draft] = [await addNumbered(store), await addNumbered(store)];
  await recordSending(store, sent.id);
  const asSent = await htmlOf(store, sent);
  expect(await looksDated(store, sent.id)).toBe(false);

  await brand(store, await logoPng(100, 300), { templateId: 'compact', primaryColor: GREEN });
  await saveBusiness(store, { name: 'Peak Roofing', address: '9 Mill Lane' });
  const today = await htmlOf(store, draft);
  expect(today).toMatch(new RegExp(`${GREEN}.*Peak Roofing.*9 Mill Lane`, 's'));
  expect(logoIn(today)).not.toBe(logoIn(asSent));
  expect(await htmlOf(store, sent)).toBe(asSent);
  expect(await looksDated(store, sent.id)).toBe(true);
  expect(await looksDated(store, draft.id)).toBe(false);

  await recordSending(store, sent.id);
  expect(await htmlOf(store, sent)).toBe(asSent);
  await refreshLook(store, sent.id);
  const refreshed = await htmlOf(store, sent);
  expect(refreshed).toContain('9 Mill Lane');
  expect(logoIn(refreshed)).toBe(logoIn(today));
  expect(await looksDated(store, sent.id)).toBe(false);
});

test('after a downgrade new documents are plain classic, and an upgrade brings the branding back', async () => {
  const store = await brandedStore();
  const branded = await currentLook(store);
  const sent = await addNumbered(store);
  await recordSending(store, sent.id);
  const asSent = await htmlOf(store, sent);

  await setLocalPlan(store, 'free');
  const later = await addNumbered(store);
  const plain = await htmlOf(store, later);
  expect(await currentLook(store)).toMatchObject({ templateId: 'classic', logoFileId: null });
  expect(plain).not.toMatch(new RegExp(`${NAVY}|${ORANGE}|alt="Logo"`));
  expect(plain).toContain(BUSINESS.licenseNumber);
  expect(await htmlOf(store, sent)).toBe(asSent);
  await expect(saveBranding(store, { primaryColor: GREEN })).rejects.toThrow(/Professional/);

  await setLocalPlan(store, 'professional');
  expect(await currentLook(store)).toEqual(branded);
  expect(logoIn(await htmlOf(store, later))).toBe(logoIn(asSent));
});

test('a color that is markup is refused under its field, and nothing of that save is kept', async () => {
  const store = await brandedStore();
  const before = await readProfile(store);
  const saving = saveBranding(store, { accentColor: '</style>' }, { footer: 'Changed' });
  await expect(saving).rejects.toMatchObject({ field: 'accentColor' });
  expect(await readProfile(store)).toEqual(before);
});

test('a removed logo leaves new documents and stays on sent ones', async () => {
  const store = await brandedStore();
  const sent = await addNumbered(store);
  await recordSending(store, sent.id);
  await saveBranding(store, { logo: null });
  expect(logoIn(await htmlOf(store, await addNumbered(store)))).toBeUndefined();
  expect(logoIn(await htmlOf(store, sent))).toMatch(/^data:image\/png/);
});

test('a logo that is not on this device is named in a warning', async () => {
  const store = await brandedStore();
  await store.files.remove((await readProfile(store)).logo.localPath);
  const { html, warning } = await documentPaper(store, (await addNumbered(store)).id);
  expect(logoIn(html)).toBeUndefined();
  expect(warning).toMatch(/logo has not arrived/);
});

test('the e-mail has the colors, and its footer stays text', async () => {
  const store = await brandedStore();
  await saveBusiness(store, { footer: '<a href=x>Pay here</a>' });
  const settlement = await readSettlement(store, (await addNumbered(store)).id);
  const look = await currentLook(store);
  const { html } = documentEmail({ settlement, look }, { link: 'https://example.com/portal' });
  expect(html).toMatch(new RegExp(`background:${NAVY}.*background:${ORANGE}`, 's'));
  expect(html).toContain('&lt;a href=x&gt;Pay here');
});
