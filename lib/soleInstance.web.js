// Only one tab can hold the database. A tab that is asked for it reloads, which closes its files.
const NAME = 'ridgebook.database';
const channel = new BroadcastChannel(NAME);

/** Resolves to whether this tab now has the database. With `takeOver` it asks the holder for it. */
export function claimDatabase({ takeOver = false } = {}) {
  return new Promise((resolve, reject) => {
    const hold = (lock) => {
      resolve(Boolean(lock));
      if (!lock) return undefined;
      channel.onmessage = () => location.reload();
      // Asks the browser not to evict offline work when the disk runs low.
      navigator.storage.persist();
      return new Promise(() => undefined);
    };
    navigator.locks.request(NAME, { ifAvailable: !takeOver }, hold).catch(reject);
    if (takeOver) channel.postMessage('release');
  });
}
