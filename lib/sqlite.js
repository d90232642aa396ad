import { openDatabaseAsync } from 'expo-sqlite';

/** The device's one SQLite connection. */
export async function openSqlite() {
  const connection = await openDatabaseAsync('ridgebook.db');
  return {
    exec: (sql) => connection.execAsync(sql),
    all: (sql, params) => connection.getAllAsync(sql, params),
    run: async (sql, params) => (await connection.runAsync(sql, params)).changes,
    close: () => connection.closeAsync(),
  };
}
