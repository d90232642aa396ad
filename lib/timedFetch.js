export const AUTH_TIMEOUT_MS = 15_000;
export const TIMED_OUT = 'The request timed out';

// Slow enough for one bar of signal.
const SLOWEST_BYTES_PER_MS = 16;

/** `fetch` that gives up on a stalled request. A large body gets time to go up. */
export async function timedFetch(url, options = {}) {
  const size = options.body?.byteLength ?? options.body?.length ?? 0;
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, AUTH_TIMEOUT_MS + size / SLOWEST_BYTES_PER_MS);
  options.signal?.addEventListener('abort', abort);
  try {
    return await fetch(url, { ...options, signal: controller.signal });
  } catch (error) {
    const timedOut = controller.signal.aborted && !options.signal?.aborted;
    throw timedOut ? new Error(TIMED_OUT, { cause: error }) : error;
  } finally {
    clearTimeout(timer);
    options.signal?.removeEventListener('abort', abort);
  }
}
