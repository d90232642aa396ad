import sharp from 'sharp';
import { dueDateOf } from '#invoicing/dates.js';
import { saveBranding, saveBusiness } from '../../src/features/branding/api';
import { readSettlement, recordPayment } from '../../src/features/payments/api';
import { emailDocument } from '../../src/features/portal/api';
import { storeBytes } from '../../src/shared/media/localFiles';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner, randomLogin, sql } from '../support/accounts';
import { addInvoice } from '../support/documents';
import { mailCount, mailTo } from '../support/mail';
import { openPortal } from '../support/portal';
import { syncWithFiles } from '../support/uploads';

let login, store, to;

beforeEach(async () => {
  ({ login, store } = await newOwner());
  to = randomLogin().email;
});

async function addOverdueInvoice() {
  const invoice = await addInvoice(store, {
    lines: [{ unitPrice: '1000' }],
    taxRate: '0',
    lateFeePercent: '1.5',
    issueDate: dueDateOf(store.today(), -45),
  });
  await recordPayment(store, { documentId: invoice.id, amount: 40_000, method: 'cash' });
  return invoice;
}

test('the e-mail is branded, links to the portal, and takes replies to the contractor', async () => {
  const create = { width: 500, height: 100, channels: 3, background: '#0B5D3B' };
  const png = await sharp({ create }).png().toBuffer();
  const logo = await storeBytes(store, new Uint8Array(png), { variant: 'logo', mime: 'image/png' });
  await saveBranding(store, { logo, primaryColor: '#0B5D3B' }, { email: 'office@summit.example' });
  const invoice = await addInvoice(store);
  await syncWithFiles(store);

  await emailDocument(store, invoice.id, { to, message: 'Thanks, Łucja 王!' });
  const mail = await mailTo(to);
  expect(mail.subject).toBe('Invoice INV-0001 from Summit Roofing');
  expect(mail.from.value).toEqual([{ name: 'Summit Roofing', address: 'mail@ridgebook.example' }]);
  expect(mail.replyTo.value).toMatchObject([{ address: 'office@summit.example' }]);
  expect(mail.text).toMatch(/Thanks, Łucja 王!.*\$220\.00/s);
  expect(mail.html).toContain('#0B5D3B');
  expect(mail.attachments.map(({ content }) => png.equals(content))).toEqual([true]);

  const [link] = mail.text.match(/http\S+/);
  expect(mail.html).toContain(`href="${link}"`);
  expect((await openPortal(link)).html).toContain('INV-0001');
  expect((await readSettlement(store, invoice.id)).status).toBe('sent');
});

test('users’ text stays text in the headers and the body', async () => {
  const stranger = randomLogin().email;
  await saveBusiness(store, { name: `"Ace" <b>Roofs</b>,\r\nBcc: ${stranger}` });
  const invoice = await addInvoice(store);
  await emailDocument(store, invoice.id, { to, message: '<img src=x onerror=alert(1)> =1+1' });

  const mail = await mailTo(to);
  const name = `"Ace" <b>Roofs</b>, Bcc: ${stranger}`;
  expect(mail.subject).toBe(`Invoice INV-0001 from ${name}`);
  expect(mail.from.value).toEqual([{ name, address: 'mail@ridgebook.example' }]);
  expect(mail.replyTo.value).toEqual([{ name, address: login.email }]);
  expect(mail.html).toContain('&lt;img src=x onerror=alert(1)&gt; =1+1');
  expect(mail.html).not.toContain('<b>Roofs');

  for (const several of [`${to}, ${stranger}`, `${to}\r\nBcc: ${stranger}`, [to, stranger]]) {
    await expect(emailDocument(store, invoice.id, { to: several })).rejects.toThrow(
      'not an e-mail address',
    );
  }
  expect([await mailCount(to), await mailCount(stranger)]).toEqual([1, 0]);
});

test('a failure says so, and neither marks a draft sent nor fixes a late fee', async () => {
  const [draft, overdue] = [await addInvoice(store), await addOverdueInvoice()];
  for (const { id } of [draft, overdue]) {
    await expect(emailDocument(store, id, { to: `bounce-${to}` })).rejects.toThrow(
      `refused the address bounce-${to}`,
    );
  }
  await syncOnce(store);
  expect((await readSettlement(store, draft.id)).status).toBe('draft');
  expect((await readSettlement(store, overdue.id)).lateFee).toBe(0);
});

test('an overdue invoice’s e-mail and its link already have the late fee that sending it fixes', async () => {
  const invoice = await addOverdueInvoice();
  for (const nth of [1, 2]) {
    await emailDocument(store, invoice.id, { to });
    const { text } = await mailTo(to, nth);
    expect(text).toContain('Balance due: $609.00');
    expect((await openPortal(text.match(/http\S+/)[0])).html).toContain('$609.00');
  }
  expect(await readSettlement(store, invoice.id)).toMatchObject({ lateFee: 900, balance: 60_900 });
});

test('a workspace sends 100 e-mails an hour', async () => {
  const invoice = await addInvoice(store);
  const send = () => emailDocument(store, invoice.id, { to });
  const setAllowance = (values) =>
    sql(`update private.mail_allowances set ${values} where workspace_id = $1`, [
      store.workspaceId,
    ]);
  await send();
  await setAllowance('used = 99');
  await send();
  await expect(send()).rejects.toThrow('100 e-mails an hour');
  await setAllowance("hour_began_at = now() - interval '1 hour'");
  await send();
  expect(await mailCount(to)).toBe(3);
});
