import { statementOf } from '#invoicing/ledger/statement.js';
import { paperOf } from '#invoicing/paper/page.js';
import {
  detailed,
  formatsOf,
  letterhead,
  parties,
  passage,
  table,
  totals,
} from '#invoicing/paper/parts.js';
import { t } from '../../i18n';
import { numbersOf } from '../../shared/db/caches/accountRows';
import { lookWithImages } from '../paper/api';
import { readAccount } from './accounts';
import { daysOfPeriod } from './periods';
import { openInvoices } from './split';

const word = (name, values) => t(`payments.statement.${name}`, values);
const figures = (title) => ({ title, figures: true });

function activityTable(account, { opening, lines }, from, { money, day }) {
  const carried =
    opening || !lines.length ? [[day(from), word('opening'), '', '', money(opening)]] : [];
  return table({
    title: word('activity'),
    columns: [
      { title: t('payments.date') },
      { title: word('details'), wide: true },
      ...[word('charges'), word('credits'), t('payments.account.owed')].map(figures),
    ],
    rows: [
      ...carried,
      ...lines.map((line) => [
        day(line.day),
        detailed(line.label, numbersOf(account, line.parts)),
        line.change >= 0 ? money(line.change) : '',
        line.change < 0 ? money(-line.change) : '',
        money(line.balance),
      ]),
    ],
  });
}

function openTable(account, endDate, { money, day }) {
  const owing = openInvoices(account).filter(
    (settlement) => settlement.owing && settlement.document.issueDate <= endDate,
  );
  if (!owing.length) return null;
  const titlesByField = {
    total: t('payments.receipt.total'),
    paid: word('paid'),
    ...(owing.some((settlement) => settlement.writtenOff) && { writtenOff: word('writtenOff') }),
    balance: t('payments.receipt.balance'),
  };
  return table({
    title: word('open'),
    columns: [
      { title: t('payments.invoice'), wide: true },
      { title: word('due') },
      ...Object.values(titlesByField).map(figures),
    ],
    rows: owing.map((settlement) => [
      detailed(settlement.number, settlement.overdue && word('overdue')),
      day(settlement.dueDate),
      ...Object.keys(titlesByField).map((field) => money(settlement[field])),
    ]),
  });
}

/** A client's statement for a period, as `sharePdf` takes it; null if there is no such client. */
export async function statementPaper(store, { clientId, period = 'all' }) {
  const client = await store.get('clients', clientId);
  if (!client) return null;
  const account = await readAccount(store, clientId);
  const look = await lookWithImages(store);
  const formats = formatsOf(look);
  const { money, day } = formats;

  const today = store.today();
  const [start, end] = daysOfPeriod(period, today);
  const statement = statementOf(account, start, end);
  const { opening, lines, invoiced, received, writtenOff, closing, deposits } = statement;
  const due = closing + deposits;
  const current = end >= today;
  const days = [today, ...lines.map((line) => line.day)].sort();
  const from = period === 'all' ? days[0] : start;
  const to = current ? days[days.length - 1] : end;

  const outcome = {
    label: due < 0 ? word('inCredit') : t('payments.receipt.balance'),
    value: money(Math.abs(due)),
  };
  const row = (name, cents) => ({ label: word(name), value: money(cents) });
  const body = [
    letterhead(look, { title: word('title'), number: day(to) }),
    parties({
      people: [{ title: word('for'), name: client.name, lines: [client.address] }],
      facts: [{ label: word('period'), value: word('span', { from: day(from), to: day(to) }) }],
      figure: outcome,
    }),
    activityTable(account, statement, from, formats),
    totals(
      [
        opening && row('opening', opening),
        row('invoiced', invoiced),
        row('received', 0 - received),
        writtenOff && row('writtenOff', -writtenOff),
        deposits && row('deposits', deposits),
        { ...outcome, style: 'due' },
      ],
      passage(word('howToPay'), due > 0 && look.paymentInstructions),
    ),
    current && openTable(account, end, formats),
  ];
  return paperOf({ look, title: `${word('for')} ${client.name} ${to}`, body });
}
