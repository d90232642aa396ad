/** A band of the main color, a large balance due, an open table and rounded photos. */
export const modernStyles = ({ primary, accent }) => `
.letterhead {
  align-items: center; padding: 1.9em 1.8em; border-radius: 12px 12px 0 0;
  border-bottom: 6px solid ${accent.fill}; color: ${primary.onFill}; background: ${primary.fill};
}
.brand { flex: 1; flex-wrap: wrap; }
.business { flex: 1 1 19em; }
.logo { border-radius: 8px; }
.logo.dark { padding: .7em; background: #fff; }
${primary.plate === primary.fill ? '.logo.light { padding: 0; }' : ''}
.business .name { margin-bottom: .3em; font-size: 1.55em; }
.title { max-width: 40%; text-align: right; }
.title h1 { font-size: 2.3em; letter-spacing: -.02em; }
.title p { font-size: 1.15em; }

.party { padding: 1.2em 0 0 .8em; }
.glance {
  flex-direction: column; gap: .9em; min-width: 22em; padding: 1.2em 1.4em; border-radius: 12px;
  background: ${accent.tint};
}
.sheet .headline h2 { color: ${accent.ink}; }
.amount { font-size: 3.2em; letter-spacing: -.025em; }
.amount.long { font-size: 2.2em; }
.seal { margin-bottom: .3em; font-size: 1em; }
.facts { display: flex; flex-wrap: wrap; justify-content: space-between; gap: .4em 1.2em; }
.facts > div, .facts > div + div { display: block; margin: 0; }
.facts dt { font-size: .9em; }
.facts dd { text-align: left; }

.rows caption, .passage, .signatures { padding: 0 .8em; }
.rows th { border-bottom: 2px solid; color: ${primary.ink}; }
.rows td { padding-top: .7em; padding-bottom: .7em; border-bottom-color: #E4E7EC; }
.rows td.figures:last-child { font-weight: 700; }
.totals .due { padding: .7em; border-radius: 8px; color: ${accent.onFill}; background: ${accent.fill}; }
.picture { border-radius: 8px; }
.closing { padding: .9em 1.5em; border: 0; border-radius: 8px; color: ${primary.ink}; background: ${primary.tint}; }
`;
