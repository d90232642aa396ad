import Database from 'better-sqlite3';

// Every number is bound as a real, as iOS may do. Browsers and Android bind whole ones as integers.
const bind = (params = []) =>
  params.map((value) => (typeof value === 'boolean' ? Number(value) : (value ?? null)));

// The addon's errors belong to whichever Jest realm loaded it first.
const plain =
  (call) =>
  async (...args) => {
    try {
      return call(...args);
    } catch (error) {
      throw new Error(`${error.message} in: ${args[0]}`);
    }
  };

/** Real SQLite with the shape of `lib/sqlite.js`. */
export function openNodeSqlite(file = ':memory:') {
  const db = new Database(file);
  return {
    exec: plain((sql) => void db.exec(sql)),
    all: plain((sql, params) => Array.from(db.prepare(sql).all(bind(params)))),
    run: plain((sql, params) => db.prepare(sql).run(bind(params)).changes),
    returnsRows: plain((sql) => db.prepare(sql).reader),
    close: plain(() => void db.close()),
  };
}
