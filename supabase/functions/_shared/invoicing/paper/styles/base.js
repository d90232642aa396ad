import { MUTED, TEXT } from '../colors.js';

export const RULE = '#D3D7DE';

/** What all templates share. Fonts are the reader's own, so that every script has its letters. */
export const baseStyles = ({ primary, accent }) => `
* { box-sizing: border-box; margin: 0; }
html {
  -webkit-text-size-adjust: none; text-size-adjust: none;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
body {
  color: ${TEXT}; line-height: 1.4;
  font-family: 'Helvetica Neue', Roboto, 'Segoe UI', Arial, sans-serif;
}
.sheet { font-size: 12.5px; background: #fff; overflow-wrap: anywhere; }
.sheet > * + * { margin-top: 1.6em; }
.sheet h2 {
  margin-bottom: .35em; color: ${primary.ink}; font-size: .8em; letter-spacing: .06em;
  text-transform: uppercase; text-align: left; break-after: avoid;
}
.sheet small { display: block; color: ${MUTED}; font-size: .88em; }
.typed { white-space: pre-line; unicode-bidi: plaintext; text-align: left; }
.name { font-weight: 700; }

.letterhead, .brand, .parties, .sums, .signatures, .photo-row { display: flex; }
.letterhead, .parties, .sums, .signatures, .photos, .closing, .rows tr { break-inside: avoid; }
.letterhead { justify-content: space-between; gap: 1.2em 2em; }
.brand { align-items: center; gap: .8em 1.3em; min-width: 0; }
.logo { flex: none; max-width: 100%; border-radius: 6px; }
.logo img { display: block; max-width: 15em; max-height: 5.6em; }
.logo.small { font-size: .7em; }
.logo.large { font-size: 1.4em; }
.logo.light { padding: .7em; background: ${primary.plate}; }
.business p:not(.name) { font-size: .9em; }
.business span:not(:last-child)::after { content: '\\a0\\a0\\b7\\a0'; }
.business .name, .title h1 { line-height: 1.15; }
.sheet .business .name.long { font-size: 1.15em; }

.parties { flex-wrap: wrap; align-items: flex-start; gap: 1.4em 2em; }
.party { flex: 1 1 10em; }
.party.long { flex-grow: 6; }
.party .typed, .facts dt, .totals .memo, .headline .detail { color: ${MUTED}; }
.facts > div, .totals > div { display: flex; justify-content: space-between; gap: 1.5em; }
.facts > div + div { margin-top: .2em; }
.facts dd { font-weight: 700; text-align: right; }
.glance { display: flex; max-width: 100%; }
.glance:empty { display: none; }
.glance:only-child { flex: 1; }
.headline { display: grid; grid-template-columns: 1fr auto; align-items: center; }
.amount, .detail { grid-column: 1 / -1; }
.sheet .headline h2 { margin-bottom: .1em; }
.amount { color: ${accent.ink}; font-weight: 700; line-height: 1.1; }
.seal {
  grid-area: 1 / 2; margin-left: .8em; padding: .1em .55em; border: .14em solid; border-radius: .25em;
  color: ${MUTED}; background: #fff; font-size: 1.1em; font-weight: 700; letter-spacing: .05em; white-space: nowrap;
}
.seal.good { color: #14692F; }
.seal.bad { color: #B3160C; }
.notice { padding: .6em 1em; border: 1px dashed ${MUTED}; border-radius: 4px; font-weight: 700; }

.rows { width: 100%; border-collapse: separate; border-spacing: 0; }
.rows caption { break-after: avoid; }
.rows th, .rows td { padding: .55em .8em; text-align: left; vertical-align: top; white-space: nowrap; }
.rows th { padding: .75em 1em; font-size: .8em; letter-spacing: .06em; text-transform: uppercase; }
.rows td { border-bottom: 1px solid ${RULE}; }
.rows th:not(.wide) { width: 1%; }
.rows th.figures:nth-last-child(-n + 2) { width: 14%; }
.rows .figures { min-width: 72px; text-align: right; }
.rows td.wide { white-space: pre-line; unicode-bidi: plaintext; }
.rows small { display: inline-block; }
.rows .foot { font-weight: 700; break-before: avoid; }
.figures, .totals dd { font-variant-numeric: tabular-nums; white-space: nowrap; }

.sheet > .sums { margin-top: .9em; }
.sums { flex-direction: row-reverse; align-items: flex-start; gap: 1.4em 3em; }
.aside { flex: 1; padding-top: .5em; }
.aside > * + * { margin-top: 1em; }
.totals { flex: none; min-width: 22em; max-width: 55%; }
.totals > div { padding: .28em .8em; }
.totals .total, .totals .due { font-weight: 700; }
.totals .total { margin-top: .3em; padding-top: .5em; border-top: 1px solid ${TEXT}; }
.totals .due { margin: .4em 0 .2em; padding: .55em .7em; font-size: 1.15em; }

.signatures { flex-wrap: wrap; gap: 1.5em 3em; }
.signature { width: 19em; max-width: 100%; }
.signature p:not(.name) { color: ${MUTED}; font-size: .9em; }
.ink { display: flex; align-items: flex-end; height: 4.2em; margin-bottom: .4em; border-bottom: 1px solid ${TEXT}; }
.ink img { width: 100%; height: 100%; object-fit: contain; object-position: left bottom; }
.closing { padding-top: .9em; border-top: 1px solid ${RULE}; color: ${MUTED}; font-size: .9em; text-align: center; break-before: avoid; }

.sheet > .photos + .photos { margin-top: 1.1em; }
.photo-row { gap: 1.2em 2%; align-items: flex-start; }
.photo { width: var(--width); }
.across-1 { padding-bottom: .4em; }
.across-1 .photo { display: flex; gap: .5em 1.4em; align-items: flex-start; }
.across-2 { column-gap: 5%; }
.picture { display: block; flex: none; position: relative; overflow: hidden; background: #EEF0F3; }
.picture > i { display: block; }
.picture > :not(i) { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
.picture svg { pointer-events: none; }
.absent { display: flex; align-items: center; justify-content: center; padding: 1em; color: ${MUTED}; font-size: .9em; text-align: center; }
.photo figcaption { flex: 1; margin-top: .45em; font-size: .9em; line-height: 1.3; }
.photo b { margin-right: .4em; color: ${primary.ink}; }
.across-1 figcaption { margin-top: 0; font-size: 1em; line-height: 1.4; }
.across-1 b, .across-1 small span { display: block; }
.across-1 small { margin-top: .6em; }
.photo small span { margin-right: .7em; }
.photo-row:not(.across-1) small span { display: inline-block; }
`;
