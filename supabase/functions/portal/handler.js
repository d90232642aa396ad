// The client portal. It needs no account: the token in the address is the whole of its access.
//
//   GET  ?token=…          the page; changes nothing, so a link preview marks nothing viewed
//   GET  ?token=…&file=…   one of the page's pictures or clips
//   POST ?token=…          { action: 'viewed' } or { action: 'sign', … }, from the page's script
import { rpc, serviceClient } from '../_shared/database.js';
import { readBody, serve } from '../_shared/handler.js';
import { MEDIA_BUCKET } from '../_shared/invoicing/objects.js';
import { Refusal, malformed } from '../_shared/refusal.js';
import { portalPage } from './page.js';
import { politePage } from './politePage.js';
import { signOff } from './signOff.js';

const FILE_LINK_SECONDS = 900;
// Some previews, such as iMessage's, run the page's script.
const PREVIEWER = /bot\b|[Pp]review|facebookexternalhit/;

const PRIVATE = { 'Cache-Control': 'no-store', 'Referrer-Policy': 'no-referrer' };
const PAGE_HEADERS = {
  ...PRIVATE,
  'Content-Type': 'text/html; charset=utf-8',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
  // The page narrows `script-src` to its own script, with a policy that also holds in portal.htm.
  'Content-Security-Policy':
    "default-src 'self'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src 'self' data:; base-uri 'none'; frame-ancestors 'none'",
};

const service = serviceClient();

async function showPage(token) {
  try {
    return new Response(await portalPage(service, token), { headers: PAGE_HEADERS });
  } catch (error) {
    if (!(error instanceof Refusal)) console.error(error);
    const { status, hint } = error instanceof Refusal ? error : { status: 500, hint: 'failed' };
    return new Response(politePage(hint), { status, headers: PAGE_HEADERS });
  }
}

async function showFile(token, fileId) {
  const { key } = await rpc(service, 'portal_file', { p_token: token, p_file_id: fileId });
  const { data, error } = await service.storage
    .from(MEDIA_BUCKET)
    .createSignedUrl(key, FILE_LINK_SECONDS);
  if (error) throw error;
  // Without its origin, which in a container is not the one that the browser uses.
  const { pathname, search } = new URL(data.signedUrl);
  return new Response(null, { status: 302, headers: { ...PRIVATE, Location: pathname + search } });
}

async function act(request, token) {
  const body = await readBody(request);
  if (body.action === 'sign') await signOff(service, token, body);
  else if (body.action !== 'viewed') throw malformed();
  else if (!PREVIEWER.test(request.headers.get('User-Agent'))) {
    await rpc(service, 'portal_mark_viewed', { p_token: token });
  }
  return Response.json({ done: true });
}

serve(async (request) => {
  const query = new URL(request.url).searchParams;
  // A messaging app may take the punctuation after a link as part of it.
  const token = query.get('token')?.match(/^[\da-f]{64}\b/)?.[0] ?? '';
  if (request.method === 'POST') return act(request, token);
  return query.has('file') ? showFile(token, query.get('file')) : showPage(token);
});
