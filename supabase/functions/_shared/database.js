import { createClient } from '@supabase/supabase-js';
import { getPublishableKey, getSecretKey } from './apiKeys.js';
import { Refusal, malformed, signedOut } from './refusal.js';

// A value of the wrong type, or arguments that fit no function.
const BAD_ARGUMENTS = /^(22|PGRST202)/;

const clientWith = (apiKey, headers) =>
  createClient(Deno.env.get('SUPABASE_URL'), apiKey, {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { headers },
  });

/** A client that acts as the holder of this access token, under every policy. */
export const callerClient = (token) =>
  clientWith(getPublishableKey(Deno.env), { Authorization: `Bearer ${token}` });

/** A client that skips every policy. Only for what the caller has been shown to be allowed. */
export const serviceClient = () => clientWith(getSecretKey(Deno.env), {});

/** Calls a database function. Its refusals (errcode PT4xx) become this function's own. */
export async function rpc(client, name, args) {
  const { data, error, status } = await client.rpc(name, args);
  if (!error) return data;
  if (/^PT4\d\d$/.test(error.code)) {
    throw new Refusal(Number(error.code.slice(2)), error.message, error.hint);
  }
  if (status === 401) throw signedOut();
  if (BAD_ARGUMENTS.test(error.code)) throw malformed();
  throw new Error(`${name} failed: ${error.message}`, { cause: error });
}
