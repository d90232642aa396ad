import { openDatabaseAsync } from 'expo-sqlite';

/** The device's one SQLite connection. */
export async function openSqlite() {
  const connection = await openDatabaseAsync('ridgebook.db');

  // Not `runAsync`: finalizing a failed statement fails too, and that error would hide the cause,
  // such as a full disk.
  async function execute(sql, params, read) {
    const statement = await connection.prepareAsync(sql);
    let value;
    try {
      value = await read(await statement.executeAsync(params));
    } catch (error) {
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
    await statement.finalizeAsync();
    return value;
  }

  return {
    exec: (sql) => connection.execAsync(sql),
    all: (sql, params) => execute(sql, params, (result) => result.getAllAsync()),
    run: (sql, params) => execute(sql, params, (result) => result.changes),
    close: () => connection.closeAsync(),
  };
}
