const SETUP = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma secure_delete = on;
  pragma temp_store = memory;
  pragma cache_size = -16000; -- In KiB. Holds the index that a search scans at 500,000 rows.
  create table if not exists device_values (name text primary key, value text not null);
  create table if not exists memberships (
    key integer primary key autoincrement,
    userId text,
    workspaceId text not null,
    memberId text not null,
    name text not null,
    formatVersion integer,
    unique (userId, workspaceId)
  );`;

function queriesOn(sqlite, schedule) {
  const all = (sql, params = []) => schedule(() => sqlite.all(sql, params));
  return {
    all,
    first: async (sql, params) => (await all(sql, params))[0] ?? null,
    run: (sql, params = []) => schedule(() => sqlite.run(sql, params)),
    exec: (sql) => schedule(() => sqlite.exec(sql)),
  };
}

/**
 * Wraps the connection in one queue, because overlapping transactions on it would mix. Inside
 * `transaction`, use only the `tx` it hands out: the outer object would wait for itself.
 */
async function openDatabase(sqlite) {
  let tail = Promise.resolve();
  const enqueue = (job) => {
    const result = tail.then(job);
    tail = Promise.allSettled([result]);
    return result;
  };
  const tx = queriesOn(sqlite, (job) => job());

  async function atomically(work) {
    await sqlite.exec('begin immediate');
    try {
      const result = await work(tx);
      await sqlite.exec('commit');
      return result;
    } catch (error) {
      // After some failures, such as a full disk, SQLite has already rolled back.
      await sqlite.exec('rollback').catch((reason) => console.warn('Nothing to roll back', reason));
      throw error;
    }
  }

  const enqueueUnlessAborted = (signal) => (job) =>
    enqueue(() => {
      if (signal.aborted) throw new Error('The query was aborted while it was queued');
      return job();
    });

  await sqlite.exec(SETUP);
  return {
    ...queriesOn(sqlite, enqueue),
    /** The same queries, which reject without running once `signal` is aborted. */
    bindAbortSignal: (signal) => queriesOn(sqlite, enqueueUnlessAborted(signal)),
    transaction: (work) => enqueue(() => atomically(work)),
    close: () => enqueue(() => sqlite.close()),
  };
}

/** A device: its database together with the other parts from `lib/device.js`. */
export async function openDevice({ sqlite, ...parts }) {
  return { ...parts, db: await openDatabase(sqlite) };
}
