import { MUTED } from '../colors.js';

const SERIF = "Georgia, 'Noto Serif', 'Times New Roman', serif";
const GRID = '#AEB4BF';

/** A centered letterhead over a double rule, serif headings and a fully ruled table. */
export const classicStyles = ({ primary, accent }) => `
.letterhead, .brand { flex-direction: column; }
.letterhead { row-gap: 1.4em; }
.brand { padding-bottom: 1.1em; border-bottom: 4px double ${primary.ink}; text-align: center; }
.business { color: ${MUTED}; }
.business p:not(.name) { display: inline-block; margin: 0 .5em; }
.business .name { margin-bottom: .25em; color: ${primary.ink}; font-family: ${SERIF}; font-size: 2em; }
.logo + .business .name { font-size: 1.5em; }
.title { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 0 1em; }
.title h1 { color: ${primary.ink}; font: 400 2.3em/1.1 ${SERIF}; }
.title p { font-size: 1.25em; font-weight: 700; }

.sheet > .parties { margin-top: 1em; }
.glance { flex-direction: column; min-width: 22em; border: 1px solid ${GRID}; }
.headline, .facts { padding: .6em .8em; }
.headline + .facts { border-top: 1px solid ${GRID}; }
.amount { grid-column: 1; font-size: 1.7em; }
.seal { grid-row: 1 / 3; font-size: 1em; }

.rows th { border: solid ${primary.ink}; border-width: 1px 0; color: ${primary.ink}; background: ${primary.tint}; }
.rows th, .rows td { border-right: 1px solid ${GRID}; }
.rows td { border-bottom-color: ${GRID}; }
.rows tr > :first-child { border-left: 1px solid ${GRID}; }
.totals .due { border-top: 1px solid; border-bottom: 4px double; color: ${accent.ink}; background: ${accent.tint}; }
.closing { font-family: ${SERIF}; font-size: 1em; font-style: italic; }
`;
