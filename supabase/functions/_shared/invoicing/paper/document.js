// The one renderer of invoices and estimates, for the preview, the PDF and the portal. It takes:
//
//   settlement  the ledger's, which holds the document as it stands and its sign-off
//   client, project   their rows; the project may be null
//   evidence    the attached rows, in any order
//   look        see look.js, with `logo` filled in
//   images      addresses: { signature, signoff, photos: { [evidenceId]: { src, href } } }. `src` is
//               the stamped print copy, and `href` makes the picture a link. Any may be missing
import { dayOf } from '../dates.js';
import { applySignedSnapshot } from '../ledger/content.js';
import { paperOf } from './page.js';
import {
  detailed,
  formatsOf,
  letterhead,
  notice,
  parties,
  passage,
  signatures,
  table,
  totals,
} from './parts.js';
import { gallery } from './photos.js';
import { summaryOf } from './summary.js';
import { photosPerRowOf } from './templates.js';

const PROVISIONAL = 'Draft: this number is provisional and will change.';
// About what fits to the left of the totals.
const BESIDE = { letters: 65, lines: 9 };

const isPartlyTaxed = ({ lines, taxRate }) =>
  Number(taxRate) > 0 && new Set(lines.map((line) => Boolean(line.taxable))).size > 1;

function lineTable({ document, totals: { lineAmounts } }, { money, price, number }) {
  const partlyTaxed = isPartlyTaxed(document);
  return table({
    columns: [
      { title: 'Description', wide: true },
      { title: 'Qty', figures: true },
      { title: 'Unit price', figures: true },
      { title: 'Amount', figures: true },
    ],
    rows: document.lines.map((line, index) => [
      detailed(line.description, partlyTaxed && !line.taxable && 'Not taxed'),
      number(line.quantity),
      price(line.unitPrice),
      money(lineAmounts[index]),
    ]),
  });
}

function sumRows(settlement, { money, number, day }) {
  const { document, totals: work, lateFee, payments, deposit, depositDue } = settlement;
  const row = (label, cents, style) => ({ label, value: money(cents), style });
  const taxBase = isPartlyTaxed(document) ? ` of ${money(work.taxable)}` : '';
  const isInvoice = document.kind === 'invoice';
  const depositRow = () => row(`Deposit (${number(document.depositPercent)}%)`, deposit, 'memo');
  const received = payments.map((line) => row(`${line.label} · ${day(line.day)}`, -line.amount));
  const charges = [
    row('Subtotal', work.subtotal),
    work.tax && row(`Tax (${number(document.taxRate)}%${taxBase})`, work.tax),
    lateFee && row('Late fee', lateFee),
    row('Total', settlement.total, isInvoice ? 'total' : 'due'),
  ];
  if (!isInvoice) return [...charges, deposit && depositRow(), ...received];
  const balance = row('Balance due', settlement.balance, 'due');
  return [...charges, ...received, balance, depositDue && depositRow()];
}

function termsText({ document, balance, lateFeeWaived }, look, { number }) {
  const mayCharge = document.kind === 'estimate' || (balance > 0 && !lateFeeWaived);
  const lateFee =
    mayCharge &&
    Number(document.lateFeePercent) > 0 &&
    `A one-time fee of ${number(document.lateFeePercent)}% applies to an overdue balance.`;
  return [lateFee, look.standardTerms].filter(Boolean).join('\n');
}

/** The small print as `{ beside, below }`: beside the totals while it is short, and the rest at full width. */
function smallPrint(settlement, look, formats) {
  const { document, balance, depositDue } = settlement;
  const asksForMoney = (document.kind === 'invoice' ? balance : depositDue) > 0;
  const texts = {
    'How to pay': asksForMoney && look.paymentInstructions,
    Notes: document.notes,
    Terms: termsText(settlement, look, formats),
  };
  const placed = { beside: [], below: [] };
  let lines = 0;
  for (const [title, text] of Object.entries(texts).filter(([, written]) => written)) {
    for (const line of text.split('\n')) lines += Math.ceil(line.length / BESIDE.letters) || 1;
    placed[lines <= BESIDE.lines ? 'beside' : 'below'].push(passage(title, text));
  }
  return placed;
}

/** Returns a blank signature line for a printed estimate that awaits approval, or else null. */
function getBlankSigner({ settlement: { document, signoff, status }, client }, frame) {
  const awaitsApproval = document.kind === 'estimate' && !signoff && status !== 'void';
  if (!awaitsApproval || frame?.medium === 'screen') return null;
  return { name: client?.name, detail: 'Sign and date to approve' };
}

const signers = ({ settlement: { signoff }, look, images }, { day }) => [
  images.signature && { image: images.signature, name: look.name, detail: 'Contractor' },
  signoff && {
    image: images.signoff,
    name: signoff.signerName,
    detail: `${signoff.decision === 'approved' ? 'Approved' : 'Declined'} on ${day(dayOf(signoff.signedAt))}`,
  },
];

function getAttachedEvidence({ document: { evidenceIds }, signoff }, evidence) {
  const byId = new Map(evidence.map((item) => [item.id, applySignedSnapshot(item, signoff)]));
  return evidenceIds.map((id) => byId.get(id)).filter((item) => item && !item.deletedAt);
}

/** A document as `{ html, name, paper }`. `frame` holds `paperPage`'s `medium`, `head` and `after`. */
export function renderDocument(input, frame) {
  const { settlement, client, project, evidence, look, images } = input;
  const { document } = settlement;
  const formats = formatsOf(look);
  const summary = summaryOf(settlement, look);
  const isInvoice = document.kind === 'invoice';
  const people = [
    client && {
      title: isInvoice ? 'Bill to' : 'Prepared for',
      name: client.name,
      lines: [client.address, client.phone, client.email],
    },
    project && { title: 'Job', name: project.name, lines: [project.siteAddress] },
  ];
  const { beside, below } = smallPrint(settlement, look, formats);
  const body = [
    letterhead(look, summary),
    notice(!document.number && PROVISIONAL),
    parties({ ...summary, people }),
    lineTable(settlement, formats),
    totals(sumRows(settlement, formats), beside),
    below,
    signatures([...signers(input, formats), getBlankSigner(input, frame)]),
  ];
  const appendix = gallery(
    getAttachedEvidence(settlement, evidence),
    images.photos ?? {},
    photosPerRowOf(look),
  );
  const title = `${summary.title} ${summary.number} from ${look.name}`;
  return paperOf({ ...frame, look, title, body, appendix });
}

/** The same, as HTML alone. */
export const documentPage = (input, frame) => renderDocument(input, frame).html;
