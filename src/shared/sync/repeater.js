const FIRST_PAUSE_MS = 5000;
const LONGEST_PAUSE_MS = 600_000;

export const backoffMs = (failures) =>
  Math.min(FIRST_PAUSE_MS * 2 ** (failures - 1), LONGEST_PAUSE_MS);

/**
 * Runs `job` one at a time: when asked, after a growing pause if it failed, and after as many
 * milliseconds as it resolves to, if any. `signal` ends it for good.
 */
export function repeater(job, signal) {
  let failures = 0;
  let timer = null;
  let dueAt = Infinity;
  let current = Promise.resolve();
  let next = null;

  function cancel() {
    clearTimeout(timer);
    dueAt = Infinity;
  }

  function within(delayMs) {
    const at = performance.now() + delayMs;
    if (signal.aborted || at >= dueAt) return;
    cancel();
    dueAt = at;
    timer = setTimeout(now, delayMs);
  }

  function begin() {
    next = null;
    cancel();
    return signal.aborted ? undefined : job();
  }

  /** Resolves after a run that began no earlier than this call. It need not be awaited. */
  function now() {
    if (next) return next;
    next = current.then(begin);
    current = next.then(
      (pauseMs) => {
        failures = 0;
        if (pauseMs) within(pauseMs);
      },
      () => {
        failures += 1;
        within(backoffMs(failures));
      },
    );
    return next;
  }

  signal.addEventListener('abort', cancel);
  return {
    now,
    /** Runs within `delayMs` or, while it is failing, within the shortest pause. */
    soon: (delayMs) => within(failures ? FIRST_PAUSE_MS : delayMs),
    /** Like `soon`, but leaves a failing job to its backoff. */
    nudge: (delayMs) => failures || within(delayMs),
    resetBackoff() {
      failures = 0;
    },
  };
}
