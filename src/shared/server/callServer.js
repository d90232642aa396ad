import { PlanRefusal, Refusal } from '../../../lib/errors';
import { TIMED_OUT } from '../../../lib/timedFetch';
import { t } from '../../i18n';

// The server words its own refusals: errcode PT402 (plan, with the need as hint), PT403 or PT409.
const OWN_REFUSAL = /^PT4/;

function failureOf(error, status) {
  if (error.code === 'PT402') return new PlanRefusal(error.hint, error.message);
  if (OWN_REFUSAL.test(error.code))
    return new Refusal(error.message, { code: error.hint ?? 'refused' });
  const refusal = (code) => new Refusal(t(`common.error.${code}`), { code, cause: error });
  if (!status) return refusal(error.message.includes(TIMED_OUT) ? 'timeout' : 'offline');
  return refusal(status === 401 ? 'signedOut' : 'server');
}

function requireServer(supabase) {
  if (!supabase) throw new Refusal(t('common.error.noServer'), { code: 'noServer' });
  return supabase;
}

/** Resolves to the data of one of the SDK's queries. Throws a refusal that can be shown as it is. */
export async function callQuery(query) {
  const { data, error, status } = await query;
  if (error) throw failureOf(error, status);
  return data;
}

export const callRpc = async (supabase, name, args) =>
  callQuery(requireServer(supabase).rpc(name, args));

/** Calls an Edge Function, whose refusals have the same `{ code, message, hint }` as the database's. */
export async function callFunction(supabase, name, body) {
  const { data, error, response } = await requireServer(supabase).functions.invoke(name, { body });
  if (!error) return data;
  if (!response) throw failureOf(error.context ?? error, 0);
  const isJson = response.headers.get('content-type')?.includes('json');
  throw failureOf(isJson ? await response.json() : error, response.status);
}
