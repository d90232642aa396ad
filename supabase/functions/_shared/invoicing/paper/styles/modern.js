/** A band of the main color, a large balance due, an open table and rounded photos. */
export const modernStyles = ({ primary, accent }) => `
.letterhead {
  align-items: center; padding: 2em 2.1em; border-radius: 12px 12px 0 0;
  border-bottom: 6px solid ${accent.fill}; color: ${primary.onFill}; background: ${primary.fill};
}
.brand { flex: 1; flex-wrap: wrap; }
.business { flex: 1 1 19em; }
.logo { border-radius: 8px; }
.logo.dark { padding: .7em; background: #fff; }
${primary.ink === primary.fill ? '.logo.light { padding: 0; }' : ''}
.business .name { margin-bottom: .3em; font-size: 1.55em; }
.title { max-width: 40%; text-align: right; }
.title h1 { font-size: 2.3em; letter-spacing: -.02em; }
.title p { font-size: 1.15em; }

.parties { padding: 0 .8em; row-gap: 1.7em; }
.headline { flex-wrap: wrap; width: 100%; }
.headline h2 { margin-bottom: .1em; }
.amount { font-size: 3.5em; letter-spacing: -.025em; }
.headline .detail { font-size: 1.1em; }
.seal { font-size: 2em; }

.rows caption, .passage { padding: 0 .8em; }
.rows th { border-bottom: 2px solid; color: ${primary.ink}; }
.rows td { padding-top: .75em; padding-bottom: .75em; border-bottom-color: #E4E7EC; }
.rows td.figures:last-child { font-weight: 700; }
.totals .due { padding: .7em; border-radius: 8px; color: ${accent.onFill}; background: ${accent.fill}; }
.picture { border-radius: 8px; }
.closing { padding: .9em 1.5em; border: 0; border-radius: 8px; color: ${primary.ink}; background: ${primary.tint}; }
`;
