import { parseAmount, moneyLabel } from '#invoicing/money.js';
import { readColor } from '#invoicing/paper/colors.js';
import { paymentSchema } from '../../app/payments/record/paymentValues';
import { schemas } from '../../src/features/auth/schemas';
import { saveItem } from '../../src/features/inventory/api';
import { listLedger } from '../../src/features/payments/api';
import { holdsCardNumber } from '../../src/features/payments/cardNumbers';
import { readCode } from '../../src/features/team/invitationCode';
import { t } from '../../src/i18n';
import { readEmail } from '../../src/shared/forms/email';
import { rules } from '../../src/shared/forms/rules';
import { localStore } from '../support/device';
import { openBooks } from '../support/ledger';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));

describe('an amount', () => {
  test.each([
    ['1.234,- €', 123400],
    ['Fr. 120.–', 12000],
    ['Rs. 1,200/-', 120000],
    ['\u2066—5\u2069', -500],
    ['١٬٢٣٤٫٥٠', 123450],
  ])('%j is %d cents', (text, cents) => {
    expect(parseAmount(text, 'en-US')).toEqual({ cents });
  });

  test.each(['12k€', '1.5M$', 'T€ 12'])('with a multiplier is refused: %s', (text) => {
    expect(parseAmount(text, 'en-US').error).toMatch(/digits only/);
  });

  test.each(['5\t100', '5\n100'])('pasted from two spreadsheet cells is refused: %j', (text) => {
    expect(parseAmount(text, 'en-US').error).toMatch(/one number/);
  });

  test.each(['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'fr-CA', 'es-MX'])(
    'formatted for %s parses in every workspace currency',
    (locale) => {
      const labels = Object.keys(t('auth.currencies')).map((currency) =>
        moneyLabel(-123456, currency, locale),
      );
      expect(labels.filter((label) => parseAmount(label, locale).cents !== -123456)).toEqual([]);
    },
  );
});

test.each(['%8,25', '٨٫٢٥٪', '8.25 %\u200e'])('the rate %j is 8.25', (text) => {
  expect(rules.percent().parse(text)).toBe('8.25');
});

test('the error for a day count has a whole number as its example', () => {
  expect(() => rules.integer().parse('Net 30')).toThrow('such as 30.');
});

describe('an e-mail address', () => {
  test.each([
    '\u202adana@example.com\u202c',
    'ｄａｎａ＠example.com',
    "'dana@example.com'",
    'dana@example.com.',
    'Dana <dana@example.com>;',
    '"dana@example.com" <dana@example.com>',
    'mailto:dana@example.com?subject=Roof',
  ])('is extracted from %j', (text) => {
    expect(readEmail(text)).toEqual({ value: 'dana@example.com' });
  });

  test('has its typographic apostrophe converted to ASCII', () => {
    expect(readEmail('o’neil@example.com')).toEqual({ value: "o'neil@example.com" });
  });

  test.each(['dana@example.com/', 'dana..reyes@example.com'])('is not %j', (text) => {
    expect(readEmail(text).error).toMatch(/Enter an e-mail address/);
  });

  test.each(['a@example.com, Lee <l@example.com>', 'Al <a@example.com>; Lee <l@example.com>'])(
    'is not picked from the list %j',
    (text) => expect(readEmail(text).error).toMatch(/only one/),
  );
});

test.each(['\u202a123–456\u202c', '١٢٣ ٤٥٦'])('the one-time code %j is 123456', (code) => {
  expect(schemas.code.parse({ code })).toEqual({ code: '123456' });
});

test('an invitation code parses in full-width characters', () => {
  expect(readCode('７ＫＱ０１－Ｘ９Ｄ４Ｔ')).toEqual({ value: '7KQ01-X9D4T' });
});

test('a color parses with a zero-width space', () => {
  expect(readColor('#1a73e8\u200b')).toBe('#1A73E8');
});

test('a text field drops NUL and lone surrogates, which Postgres rejects', () => {
  expect(rules.text().parse('\0 שלום\udc00 👷‍♀️')).toBe('שלום 👷‍♀️');
});

test.each(['•••• 4242', 'xxxx-4242', '４２４２'])('the last four of %j are 4242', (lastFour) => {
  const values = { clientId: 'id', amount: '5', method: 'card', paidOn: '2027-03-01', mode: 'own' };
  expect(paymentSchema(false).parse({ ...values, lastFour }).lastFour).toBe('4242');
});

test.each([
  '4242/4242/4242/4242',
  '4242_4242_4242_4242',
  '4242    4242    4242    4242',
  '4242\u200b4242\u200b4242\u200b4242',
  '424 242 424 242 4242',
  '٤٢٤٢ ٤٢٤٢ ٤٢٤٢ ٤٢٤٢',
  'MC12 4242 4242 4242 4242 04/29',
  '3782 822463 10005 0429',
])('%j contains a card number', (text) => {
  expect(holdsCardNumber(text)).toBe(true);
});

// Each has consecutive groups with a card issuer's prefix and a valid Luhn check digit.
test.each(['DE03 5001 0517 5407 3204 31', '617-555-0109 617-555-0199'])(
  '%j contains no card number',
  (text) => {
    expect(holdsCardNumber(text)).toBe(false);
  },
);

test('a pasted check number is flagged as a duplicate of the typed one', async () => {
  const books = await openBooks();
  await books.pay(null, 1000, { method: 'check', reference: '1042' });
  await books.pay(null, 2000, { method: 'check', reference: '\u202d1042\u202c' });
  expect((await books.account()).entries[1].flag).toBe('duplicate');
});

test.each(['(1042)', '-$10.00'])(
  'searching payments for %j finds check 1042 for 10.00',
  async (search) => {
    const books = await openBooks();
    await books.pay(null, 1000, { method: 'check', reference: '1042' });
    expect(await listLedger(books.store, { search })).toHaveLength(1);
  },
);

test('a pasted SKU is refused as a duplicate of the typed one', async () => {
  const store = await localStore();
  const item = { name: 'Shingles', unit: 'bundle', unitPrice: '30' };
  await saveItem(store, { ...item, sku: 'SH-100' });
  await expect(saveItem(store, { ...item, sku: 'sh–100\u200b' })).rejects.toMatchObject({
    field: 'sku',
  });
});
