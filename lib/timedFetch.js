export const AUTH_TIMEOUT_MS = 15_000;
export const TIMED_OUT = 'The request timed out';

// Slow enough for one bar of signal.
const SLOWEST_BYTES_PER_MS = 16;
const ANSWER_TIMEOUT_MS = 60_000;

/**
 * `fetch` for answers in text, which gives up on a stalled request. A large body gets time to go up.
 * `fetch` itself resolves at the headers, so the rest is read here, where it can time out too.
 */
export async function timedFetch(url, options = {}) {
  const size = options.body?.byteLength ?? options.body?.length ?? 0;
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, AUTH_TIMEOUT_MS + size / SLOWEST_BYTES_PER_MS);
  options.signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    clearTimeout(timer);
    timer = setTimeout(abort, ANSWER_TIMEOUT_MS);
    const text = await response.text();
    // Android ends an aborted answer as if it were whole.
    if (controller.signal.aborted) throw new Error('The request was aborted');
    const { status, statusText, headers } = response;
    return new Response(text || null, { status, statusText, headers });
  } catch (error) {
    const timedOut = controller.signal.aborted && !options.signal?.aborted;
    throw timedOut ? new Error(TIMED_OUT, { cause: error }) : error;
  } finally {
    clearTimeout(timer);
    options.signal?.removeEventListener('abort', abort);
  }
}
