// The parts that every paper is made of. Each takes plain text, escapes it, and returns `markup`.
// A falsy entry in any list is left out.
import { dayLabel } from '../dates.js';
import { decimalText } from '../decimals.js';
import { markup } from '../html.js';
import { moneyLabel, priceLabel } from '../money.js';

const each = (list, draw) => list.filter(Boolean).map(draw);
const when = (value, draw) => (value ? draw(value) : null);

// Longer text gets the CSS class `long`, which reduces its font size or widens its column.
const MAX_NAME_LENGTH = 48;
const MAX_AMOUNT_LENGTH = 11;
const getLengthClass = (text, maxLength) => (text?.length > maxLength ? 'long' : '');

/** `{ money(cents), price(decimal), number(decimal), day(day) }` in a look's currency and locale. */
export const formatsOf = ({ currency, locale }) => ({
  money: (cents) => moneyLabel(cents, currency, locale),
  price: (decimal) => priceLabel(decimal, currency, locale),
  number: (decimal) => decimalText(decimal, locale),
  day: (day) => dayLabel(day, locale),
});

const spans = (texts) =>
  texts.some(Boolean) &&
  markup`<p>${each(texts, (text) => markup`<span dir="auto">${text}</span> `)}</p>`;

/** The logo and business details, with the paper's `title` and its `number` or period. */
export const letterhead = (look, { title, number }) => markup`
  <header class="letterhead">
    <div class="brand">
      ${when(
        look.logo,
        (logo) =>
          markup`<div class="logo ${look.logoSize} ${look.logoTone}"><img src="${logo}" alt="Logo"></div>`,
      )}
      <div class="business">
        <p class="name ${getLengthClass(look.name, MAX_NAME_LENGTH)}"><bdi>${look.name}</bdi></p>
        ${spans(look.address?.split(/\s*\n\s*/) ?? [])}
        ${spans([look.phone, look.email])}
        ${spans([
          look.licenseNumber && `License ${look.licenseNumber}`,
          look.taxId && `Tax ID ${look.taxId}`,
        ])}
      </div>
    </div>
    <div class="title"><h1>${title}</h1>${when(number, () => markup`<p>${number}</p>`)}</div>
  </header>`;

const pairs = (rows) =>
  each(
    rows,
    ({ label, value, style }) =>
      markup`<div class="${style}"><dt>${label}</dt><dd>${value}</dd></div>`,
  );

const party = ({ title, name, lines = [] }) => markup`
  <div class="party ${getLengthClass(name, MAX_NAME_LENGTH)}">
    <h2>${title}</h2>
    <p class="name"><bdi>${name}</bdi></p>
    ${each(lines, (line) => markup`<p class="typed">${line}</p>`)}
  </div>`;

const headline = ({ label, value, detail, seal }) => markup`
  <div class="headline">
    <h2>${label}</h2>
    <p class="amount ${getLengthClass(value, MAX_AMOUNT_LENGTH)}">${value}</p>
    ${when(detail, () => markup`<p class="detail">${detail}</p>`)}
    ${when(seal, ({ text, tone }) => markup`<p class="seal ${tone}">${text}</p>`)}
  </div>`;

/**
 * What follows the letterhead: `people` of `{ title, name, lines }`, `facts` of `{ label, value }`,
 * and the paper's one `figure`, `{ label, value, detail, seal }`. A seal is `{ text, tone }`, such
 * as PAID, and its tone is 'good', 'bad' or 'plain'.
 */
export const parties = ({ people = [], facts = [], figure }) => markup`
  <section class="parties">
    ${each(people, party)}
    <div class="glance">${[
      when(figure, headline),
      facts.some(Boolean) && markup`<dl class="facts">${pairs(facts)}</dl>`,
    ]}</div>
  </section>`;

/** A table cell with a remark in smaller type. */
export const detailed = (text, detail) =>
  markup`${text}${when(detail, () => markup` <small>${detail}</small>`)}`;

/**
 * A table whose header repeats on each page and whose rows never split. `columns` are `{ title,
 * figures, wide }`: figures align right, and wide columns wrap and share the spare room. `rows` and
 * the optional bold `foot` are arrays of cells.
 */
export function table({ title, columns, rows, foot }) {
  const styles = columns.map(({ figures, wide }) => (figures ? 'figures' : wide && 'wide'));
  const row = (cells, style) =>
    markup`<tr class="${style}">${cells.map((cell, index) => markup`<td class="${styles[index]}" data-title="${columns[index].title}">${cell}</td>`)}</tr>`;
  return markup`
    <table class="rows">
      ${when(title, () => markup`<caption><h2>${title}</h2></caption>`)}
      <thead><tr>${columns.map((column, index) => markup`<th scope="col" class="${styles[index]}">${column.title}</th>`)}</tr></thead>
      <tbody>${rows.map((cells) => row(cells))}${when(foot, () => row(foot, 'foot'))}</tbody>
    </table>`;
}

/**
 * Sums on the right, from `rows` of `{ label, value, style }`. The style 'total' is bold, 'due'
 * is the colored line and 'memo' is gray. `aside` is a short part that stands to their left.
 */
export const totals = (rows, aside) => markup`
  <section class="sums">
    <dl class="totals">${pairs(rows)}</dl>
    <div class="aside">${aside}</div>
  </section>`;

/** Text under a small heading, with its line breaks kept. Nothing if there is no text. */
export const passage = (title, text) =>
  when(
    text,
    () => markup`<section class="passage"><h2>${title}</h2><p class="typed">${text}</p></section>`,
  );

/** A framed sentence that the reader must not miss. */
export const notice = (text) => when(text, () => markup`<p class="notice">${text}</p>`);

/** Signature lines, from `{ image, name, detail }`. */
export const signatures = (signers) =>
  signers.some(Boolean) &&
  markup`<section class="signatures">${each(
    signers,
    ({ image, name, detail }) => markup`
      <div class="signature">
        <div class="ink">${when(image, () => markup`<img src="${image}" alt="Signature">`)}</div>
        <p class="name"><bdi>${name}</bdi></p>
        <p>${detail}</p>
      </div>`,
  )}</section>`;
