// The payment form's values. Its `mode` says how the amount is shared: 'own' among the documents
// that the form was opened on, 'oldest' among all open invoices, or 'manual' by the typed `shares`.
import { z } from 'zod';
import { normalizeInput } from '#invoicing/input.js';
import { parseAmount } from '#invoicing/money.js';
import { locale } from '../../../lib/locale';
import { lastMethod } from '../../../src/features/payments/record';
import { openInvoices, paidBy, spread } from '../../../src/features/payments/split';
import { t } from '../../../src/i18n';
import { rules } from '../../../src/shared/forms/rules';

const OPTIONAL = { optional: true };

export const METHOD_FIELDS = {
  cash: ['tendered'],
  check: ['bank', 'photo'],
  card: ['brand', 'lastFour'],
  bank_transfer: ['bank'],
};

/** What was typed for another method or mode is neither checked nor kept. */
function inView({ tendered, bank, photo, brand, lastFour, shares, ...values }) {
  const extras = { tendered, bank, photo, brand, lastFour };
  for (const name of Object.keys(extras)) {
    if (!METHOD_FIELDS[values.method].includes(name)) extras[name] = null;
  }
  return { ...values, ...extras, shares: values.mode === 'manual' ? shares : {} };
}

/** Accepts four digits, optionally after a mask as on a receipt: "•••• 4242". */
function readLastFour(input) {
  const value = normalizeInput(input).match(/^[\s*•·….x-]*(\d{4})$/i)?.[1];
  return value ? { value } : { error: t('payments.error.lastFour') };
}

export const paymentSchema = (correcting) =>
  z.preprocess(
    inView,
    z.object({
      clientId: rules.choice(),
      amount: rules.amount({ sign: 'positive' }),
      method: rules.choice(),
      tendered: rules.amount(OPTIONAL),
      reference: rules.text(OPTIONAL),
      bank: rules.text(OPTIONAL),
      brand: rules.choice(OPTIONAL),
      lastFour: rules.typed(readLastFour, OPTIONAL),
      photo: z.any(),
      paidOn: rules.day(),
      note: rules.note(),
      why: rules.note({ optional: !correcting }),
      mode: z.string(),
      shares: z.record(z.string(), rules.amount(OPTIONAL)),
    }),
  );

/** A field's text as cents while it is being typed; 0 until it can be read. */
export const typedCents = (text) => Math.max(0, parseAmount(text, locale).cents ?? 0);

export const sharesOf = (parts, format) =>
  Object.fromEntries(parts.map((part) => [part.documentId, format.amountText(part.amount)]));

/** The settlements that the payment can go on. `start.parts` name the form's own documents. */
export function targetsOf(account, start, mode) {
  const own = paidBy(account, start);
  if (mode === 'own') return own;
  const open = openInvoices(account);
  return [...own.filter((settlement) => !open.includes(settlement)), ...open];
}

/** How `amount` falls on `targets`. `centsOf(id)` reads a typed share. */
export const partsOf = (targets, mode, amount, centsOf) =>
  mode === 'manual'
    ? targets.map(({ document: { id } }) => ({ documentId: id, amount: centsOf(id) }))
    : spread(amount, targets);

function modeOf({ account, entry, parts }) {
  const own = paidBy(account, { parts });
  if (!entry) return own.length ? 'own' : 'oldest';
  const unadjusted = spread(entry.amount, own).every((share) =>
    parts.some((part) => part.documentId === share.documentId && part.amount === share.amount),
  );
  return unadjusted ? 'own' : 'manual';
}

/** Returns the cents to prefill: the corrected entry's amount, an estimate's deposit due, or null. */
function getInitialAmount({ account, entry, parts }) {
  if (entry) return entry.amount;
  const [target] = account ? paidBy(account, { parts }) : [];
  return target?.document.kind === 'estimate' && target.depositDue > 0 ? target.depositDue : null;
}

export function initialValues(start, format, today) {
  const { account, entry, parts, photo } = start;
  const detail = entry?.detail ?? {};
  return {
    clientId: account?.clientId ?? null,
    amount: format.amountText(getInitialAmount(start)),
    method: entry?.method ?? lastMethod(account),
    tendered: format.amountText(detail.tendered),
    reference: entry?.reference ?? '',
    bank: detail.bank ?? '',
    brand: detail.brand ?? null,
    lastFour: detail.lastFour ?? '',
    photo: photo ?? null,
    paidOn: entry?.day ?? today,
    note: entry?.note ?? '',
    why: '',
    mode: account ? modeOf(start) : 'oldest',
    shares: entry ? sharesOf(parts, format) : {},
  };
}
