jest.mock('expo-file-system', () => jest.requireActual('../fileSystem'));

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    const { phone } = jest.requireActual('../phone');
    const sqlite = jest
      .requireActual('../../../support/sqlite')
      .openNodeSqlite(`${phone.folder}/${name}`);
    return {
      execAsync: sqlite.exec,
      prepareAsync: async (sql) => ({
        executeAsync: async (params) =>
          (await sqlite.returnsRows(sql))
            ? { getAllAsync: () => sqlite.all(sql, params) }
            : { changes: await sqlite.run(sql, params) },
        finalizeAsync: async () => undefined,
      }),
      closeAsync: sqlite.close,
    };
  },
}));

jest.mock('expo-secure-store', () => {
  const { keychain } = jest.requireActual('../phone').phone;
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    deleteItemAsync: async (key) => void keychain.delete(key),
    async setItemAsync(key, value) {
      if (Buffer.byteLength(value) > 2048) throw new Error('The keychain refuses values over 2 KB');
      keychain.set(key, value);
    },
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: () => randomUUID(),
    digest: async (algorithm, bytes) =>
      new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  };
});
