import fc from 'fast-check';
import { decimalText } from '#invoicing/decimals.js';
import { documentTotals } from '#invoicing/totals.js';
import { schema, totalsSoFar, typedDocument } from '../../app/documents/editor/documentForm';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-DE' }] }));

const format = {
  decimalText: (value, decimals) => (value ? decimalText(value, 'de-DE', decimals) : ''),
};
const LINE = { id: 'a', description: 'Felt', quantity: '1', unitPrice: '5', taxable: true };
const BLANK = { ...LINE, description: ' ', unitPrice: '' };
const SAVED = {
  clientId: 'c',
  issueDate: '2027-03-01',
  termsDays: 30,
  lines: [LINE],
  evidenceIds: [],
  signature: null,
};

const read = (typed) => schema.safeParse({ ...typedDocument(SAVED, format), ...typed });
const inLine = (typed) => ({ lines: [{ ...LINE, ...typed }] });
const faultsOf = (typed) =>
  read(typed).error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];

test.each(['1024.10', '$1,024.10', '1.024,10', '1 024,10'])('a price typed as %s', (unitPrice) => {
  expect(read(inLine({ unitPrice })).data.lines[0].unitPrice).toBe('1024.1');
});

test.each(['', 'abc', '1e3', '1.2.3', '-10%'])(
  'a price typed as %p is refused, never zero',
  (unitPrice) => {
    expect(faultsOf(inLine({ unitPrice }))).toEqual([
      expect.stringMatching(/^lines.0.unitPrice: /),
    ]);
  },
);

test.each([
  ['at most 6 decimals', inLine({ quantity: '0,123456' }), inLine({ quantity: '0,1234567' })],
  ['999,999,999.99', inLine({ unitPrice: '999999999,99' }), inLine({ unitPrice: '1000000000' })],
  ['at most 4 decimals', { taxRate: '8,1234 %' }, { taxRate: '8,12345' }],
  ['up to 100', { depositPercent: '100' }, { depositPercent: '100,01' }],
  ['four-digit year', { issueDate: '1900-01-01' }, { issueDate: '0027-03-01' }],
  ['to 2099', { issueDate: '2099-12-31' }, { issueDate: '2207-03-01' }],
  ['up to 3,650', { termsDays: '3650' }, { termsDays: '3651' }],
  ['10,000 characters', { notes: 'n'.repeat(10_000) }, { notes: 'n'.repeat(10_001) }],
  [
    '2,000 characters',
    inLine({ description: 'd'.repeat(2000) }),
    inLine({ description: 'd'.repeat(2001) }),
  ],
])('the limit "%s" holds at its edge', (limit, atEdge, pastEdge) => {
  expect(faultsOf(atEdge)).toEqual([]);
  expect(faultsOf(pastEdge)).toEqual([expect.stringContaining(limit)]);
});

test('blank lines are left out, and a fault keeps the position of its line', () => {
  expect(read({ lines: [BLANK, LINE, BLANK] }).data.lines).toHaveLength(1);
  expect(faultsOf({ lines: [BLANK, { ...LINE, description: '' }] })).toEqual([
    'lines.1.description: This is required.',
  ]);
  expect(faultsOf({ lines: [BLANK] })).toHaveLength(2);
});

test('a document keeps its totals in the editor and through saving it again', () => {
  const decimal = (min, max, scale) => fc.integer({ min, max }).map((n) => (n / scale).toFixed(4));
  const line = fc
    .record({
      quantity: decimal(1, 9_999_999, 1000),
      unitPrice: decimal(-99_999, 99_999_999, 1000),
      taxable: fc.boolean(),
    })
    .map((figures) => ({ ...LINE, ...figures }));
  const rate = decimal(0, 100_000, 1000);
  const lines = fc.array(line, { minLength: 1 });
  fc.assert(
    fc.property(fc.record({ lines, taxRate: rate, depositPercent: rate }), (content) => {
      const typed = typedDocument({ ...SAVED, ...content }, format);
      expect(totalsSoFar(typed)).toEqual(documentTotals(content));
      expect(documentTotals(schema.parse(typed))).toEqual(documentTotals(content));
    }),
    { seed: 20270107, numRuns: 200 },
  );
});
