// A cache holds results that lists and reports read. It is brought up to date at the end of each
// transaction that wrote one of its `sources`, whether a user or a pull made the change.
const caches = [];

export async function refreshCaches(tx, written) {
  for (const { sources, refresh } of caches) {
    if (sources.some((table) => written.has(table))) await refresh(tx);
  }
}
