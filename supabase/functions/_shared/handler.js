import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { corsHeaders } from '@supabase/supabase-js/cors';
import { callerClient } from './database.js';
import { Refusal, malformed, signedOut } from './refusal.js';

const MAX_BODY_BYTES = 1024 * 1024;
const CORS = { ...corsHeaders, 'Access-Control-Max-Age': '7200' };

function failureResponse(error) {
  if (error instanceof Refusal) {
    const { status, code, message, hint } = error;
    return Response.json({ code, message, hint }, { status });
  }
  console.error(error);
  const message = 'The server had a problem. Try again in a moment.';
  return Response.json({ code: 'server', message, hint: null }, { status: 500 });
}

/** The request's JSON object. Past 1 MiB the rest is read and dropped, then refused. */
export async function readBody(request) {
  const chunks = [];
  let size = 0;
  for await (const chunk of request.body ?? []) {
    size += chunk.length;
    if (size <= MAX_BODY_BYTES) chunks.push(chunk);
  }
  if (size > MAX_BODY_BYTES) throw new Refusal(413, 'This is too large to send.', 'tooLarge');
  const body = await new Response(new Blob(chunks)).json().catch(() => null);
  if (body?.constructor !== Object) throw malformed();
  return body;
}

/** Serves `respond(request)` to any origin. A thrown refusal becomes `{ code, message, hint }`. */
export function serve(respond) {
  Deno.serve(async (request) => {
    const response =
      request.method === 'OPTIONS'
        ? new Response(null, { status: 204 })
        : await respond(request).catch(failureResponse);
    for (const [name, value] of Object.entries(CORS)) response.headers.set(name, value);
    return response;
  });
}

/**
 * Serves the app's calls: `handle({ caller, user, body })` resolves to the JSON answer. The
 * publishable key alone passes the gateway, so the user is checked here. Role and assurance level
 * are the database's to check, so do the work through `caller`.
 */
export function serveCalls(handle) {
  serve(async (request) => {
    if (request.method !== 'POST') throw new Refusal(405, 'This takes POST requests only.');
    const body = await readBody(request);
    const token = request.headers.get('Authorization')?.replace(/^Bearer /i, '');
    if (!token) throw signedOut();
    const caller = callerClient(token);
    const { data, error } = await caller.auth.getUser(token);
    if (error) throw isAuthRetryableFetchError(error) || error.status >= 500 ? error : signedOut();
    return Response.json((await handle({ caller, user: data.user, body })) ?? {});
  });
}
