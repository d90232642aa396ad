import Papa from 'papaparse';
import { METHOD_LABELS, kindLabel, methodLabel } from '#invoicing/ledger/labels.js';
import { amountText } from '#invoicing/money.js';
import { t } from '../../i18n';
import { readStanding } from '../../shared/access/access';
import { listLedger } from './ledger';

const FORMULA = /^\s*[-+=@]|^[\t\r]/;
// A spreadsheet would drop the zeros of 0042, round a long number, and make a date of 3-4.
const NUMBER_LIKE = /^(?![1-9]\d{0,10}$)(?=.*\d)[-+\d\s.,:/()%$e]+$/i;

/** A leading apostrophe keeps a cell as text. */
function asText(text) {
  const plain = text?.normalize('NFKC') ?? '';
  return FORMULA.test(plain) || NUMBER_LIKE.test(plain) ? `'${text}` : text;
}

/** The ledger under `filter`, oldest first, as `shareContent` takes it. */
export async function ledgerCsv(store, filter) {
  const { currency } = await readStanding(store);
  const figure = (cents) => amountText(cents, store.locale);
  const columns = {
    'payments.date': (row) => row.day,
    'payments.csv.type': kindLabel,
    'clients.one': (row) => asText(row.clientName),
    'payments.csv.documents': (row) => asText(row.numbers),
    'payments.method': (row) => METHOD_LABELS[row.method],
    'payments.reference.cash': (row) => asText(row.reference),
    'payments.csv.source': (row) =>
      asText(row.method === 'card' && row.detail ? methodLabel(row) : row.detail?.bank),
    'payments.amount': (row) => figure(row.amount),
    'payments.ledger.received': (row) => figure(row.cash),
    'payments.csv.currency': () => currency,
    'payments.ledger.status': (row) => t(`payments.state.${row.state}`),
    'payments.note': (row) => asText(row.note),
    'payments.csv.author': (row) => asText(row.author),
    'payments.csv.recordedAt': (row) => row.createdAt,
  };
  const rows = (await listLedger(store, filter)).reverse();
  const table = {
    fields: Object.keys(columns).map((key) => t(key)),
    data: rows.map((row) => Object.values(columns).map((cell) => cell(row))),
  };
  // Where the comma is the decimal mark, spreadsheets expect semicolons. Excel reads UTF-8 only
  // after a byte order mark.
  const delimiter = figure(0).includes(',') ? ';' : ',';
  return {
    name: t('payments.csv.name', { day: store.today() }),
    mime: 'text/csv',
    content: `\ufeff${Papa.unparse(table, { delimiter, quotes: true })}\r\n`,
  };
}
