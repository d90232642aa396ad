/** Shares one run of an async `start` among all callers. After a failure, the next call tries again. */
export function once(start) {
  let running = null;
  return () =>
    (running ??= start().catch((error) => {
      running = null;
      throw error;
    }));
}
