import { markup } from '../_shared/invoicing/html.js';

// None of these names the contractor, the client or the document.
const WORDS = {
  unknown: [
    'We could not find this document',
    'The link may be incomplete. Open it again from the message that you were sent, or ask your contractor for a new one.',
  ],
  expired: [
    'This link has expired',
    'A link lasts 90 days, or until it is replaced. Please ask your contractor for a new one.',
  ],
  void: [
    'This document was withdrawn',
    'Your contractor has voided it, so there is nothing to sign or pay here. Please contact them with any questions.',
  ],
  closed: ['Please contact your contractor', 'They can send you this document directly.'],
  failed: [
    'This page did not load',
    'Your link has not been used up. Check your connection, then reload the page.',
  ],
};

/** The page shown in place of a document, for one of the reasons above. */
export function politePage(reason) {
  const [title, advice] = WORDS[reason] ?? WORDS.failed;
  return String(markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <link rel="icon" href="data:,">
  <title>${title}</title>
  <style>
    body { display: grid; place-items: center; box-sizing: border-box; min-height: 90vh; margin: 0; padding: 16px; color: #0A0A0A; background: #F2F2F7; font: 16px/1.45 'Helvetica Neue', Roboto, 'Segoe UI', Arial, sans-serif; }
    main { max-width: 380px; padding: 32px 24px; border: 1px solid #E5E7EB; border-radius: 16px; background: #fff; text-align: center; }
    svg { width: 28px; padding: 16px; border-radius: 50%; background: #E8F0FE; fill: none; stroke: #004F9E; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
    h1 { margin: 12px 0 8px; font-size: 22px; line-height: 1.25; }
    p { margin: 0; color: #4C515B; }
    @media (prefers-color-scheme: dark) {
      :root { color-scheme: dark; }
      body { color: #F3F5F8; background: #0A0B10; }
      main { border-color: #262B36; background: #141720; }
      svg { background: #12233A; stroke: #73B8FF; }
      p { color: #A4ACB9; }
    }
  </style>
</head>
<body>
  <main>
    <svg viewBox="0 0 28 28" aria-hidden="true"><path d="M7 4h14v20H7zM11 10h6M11 14h6M11 18h3"/></svg>
    <h1>${title}</h1>
    <p>${advice}</p>
  </main>
</body>
</html>`);
}
