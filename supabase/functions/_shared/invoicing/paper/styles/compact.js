import { MUTED } from '../colors.js';

/** Small type, a one-strip summary and striped rows, so that 25 lines fit on one page. */
export const compactStyles = ({ primary, accent }) => `
.sheet { font-size: 11px; line-height: 1.3; }
.sheet > * + * { margin-top: 1.1em; }
.sheet h2 { margin-bottom: .25em; font-size: .85em; }
.letterhead { align-items: center; }
.brand { flex: 1; }
.logo img { max-width: 13em; max-height: 4.4em; }
.business { color: ${MUTED}; }
.business p:not(.name) { font-size: .95em; }
.business .name { margin-bottom: .15em; color: ${primary.ink}; font-size: 1.5em; }
.title { max-width: 35%; text-align: right; }
.title h1 { color: ${primary.ink}; font-size: 1.7em; }
.title p { font-size: 1.2em; font-weight: 700; }

.parties { padding: .9em 1.1em; border-left: 4px solid ${accent.fill}; background: ${primary.tint}; }
.glance { flex-direction: row-reverse; justify-content: space-between; gap: 1em 2.5em; }
.headline { display: block; text-align: right; }
.sheet .headline h2 { text-align: inherit; }
.amount { color: ${primary.ink}; font-size: 1.8em; }
.seal { display: inline-block; margin-top: .3em; }

.rows th { padding: .5em .95em; color: ${primary.onFill}; background: ${primary.fill}; font-size: .85em; }
.rows td { padding: .22em .8em; border: 0; }
.rows tr:nth-child(even) td { background: #F1F3F5; }
.rows tr:last-child td { border-bottom: 1px solid ${primary.ink}; }
.rows small { font-size: .95em; }
.sheet > .sums { margin-top: .5em; }
.aside > * + * { margin-top: .8em; }
.totals > div { padding: .18em .8em; }
.totals .due { padding: .4em .7em; color: ${accent.onFill}; background: ${accent.fill}; }
.ink { height: 3.4em; }
.photo figcaption, .closing { font-size: .95em; }
`;
