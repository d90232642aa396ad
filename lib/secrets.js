// Some iOS versions refuse keychain values over about 2 KB, so a value is stored in pieces. The
// index is written last and alternates between two slots, so a write cut short keeps the old value.
import * as SecureStore from 'expo-secure-store';

const PIECE = /[^]{1,500}/gu;
// Background sync reads it while the phone is locked. Two phones cannot share one sign-in, so it
// does not travel in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const readIndex = async (key) => JSON.parse(await SecureStore.getItemAsync(key, OPTIONS));

const pieceKeys = (key, index) =>
  Array.from({ length: index?.count ?? 0 }, (_, position) => `${key}.${index.slot}.${position}`);

const forget = (keys) => Promise.all(keys.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)));

const pieced = {
  async getItem(key) {
    const index = await readIndex(key);
    if (!index) return null;
    const pieces = pieceKeys(key, index).map((piece) => SecureStore.getItemAsync(piece, OPTIONS));
    return (await Promise.all(pieces)).join('');
  },

  async setItem(key, value) {
    const previous = await readIndex(key);
    const pieces = value.match(PIECE) ?? [];
    const index = { slot: previous?.slot === 'a' ? 'b' : 'a', count: pieces.length };
    await Promise.all(
      pieceKeys(key, index).map((piece, at) =>
        SecureStore.setItemAsync(piece, pieces[at], OPTIONS),
      ),
    );
    await SecureStore.setItemAsync(key, JSON.stringify(index), OPTIONS);
    await forget(pieceKeys(key, previous));
  },

  async removeItem(key) {
    const index = await readIndex(key);
    await forget([key]);
    await forget(pieceKeys(key, index));
  },
};

let lastTurn;

// The SDK reads the sign-in while it renews it, and would find the old pieces gone.
const inTurn =
  (call) =>
  (...args) =>
    (lastTurn = Promise.allSettled([lastTurn]).then(() => call(...args)));

export const secrets = {
  getItem: inTurn(pieced.getItem),
  setItem: inTurn(pieced.setItem),
  removeItem: inTurn(pieced.removeItem),
};
