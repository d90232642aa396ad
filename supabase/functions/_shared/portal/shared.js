// Turns a link into what the ledger and the renderer take, in the shapes that a device has.
import { rpc } from '../database.js';
import { settleAccount } from '../invoicing/ledger/settle.js';
import { keptLook, lookOf } from '../invoicing/paper/look.js';

const RATES = ['tax_rate', 'deposit_percent', 'late_fee_percent'];

const mapEntries = (object, change) => Object.fromEntries(Object.entries(object).map(change));

const deviceRow = (row) =>
  row &&
  mapEntries(row, ([column, value]) => [
    column.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
    value !== null && RATES.includes(column) ? String(value) : value,
  ]);

/**
 * The document that a token opens: its rows, its `settlement` and `look`, and `dayAt(instant)`, the
 * contractor's calendar day. `settleWith(events)` is the settlement if those events were added.
 */
export async function readShared(service, token) {
  const rows = mapEntries(
    await rpc(service, 'portal_rows', { p_token: token }),
    ([name, value]) => [name, Array.isArray(value) ? value.map(deviceRow) : deviceRow(value)],
  );
  const { documentId, utcOffsetMinutes } = rows.link;
  const dayAt = (instant) =>
    new Date(Date.parse(instant) + utcOffsetMinutes * 60_000).toISOString().slice(0, 10);
  const createdAt = new Date().toISOString();
  const today = dayAt(createdAt);

  function settleWith(added) {
    const eventOf = (event) => ({ id: event.kind, documentId, day: today, createdAt, ...event });
    const events = [...rows.events, ...added.map(eventOf)];
    return settleAccount({ ...rows, events, today }).settlements.get(documentId);
  }

  const ownEvents = rows.events.filter((event) => event.documentId === documentId);
  const look = keptLook(ownEvents) ?? lookOf(rows);
  return { ...rows, look, dayAt, settleWith, settlement: settleWith([]) };
}
