// On the web AsyncStorage is localStorage, which is full at 5 MB.
import { createStore, delMany, get, getMany, keys, promisifyRequest, setMany } from 'idb-keyval';

const store = createStore('furnished-rentals', 'storage');

// Asks the browser not to evict the outbox when the disk runs low.
navigator.storage?.persist?.();

// Chromium by default reports a write as done before it is on disk, and "Saved" must mean saved.
const setDurably = (key, value) =>
  store('readonly', ({ name, transaction: { db } }) => {
    const transaction = db.transaction(name, 'readwrite', { durability: 'strict' });
    transaction.objectStore(name).put(value, key);
    return promisifyRequest(transaction);
  });

const deviceStorage = {
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: setDurably,
  multiGet: async (names) =>
    (await getMany(names, store)).map((value, index) => [names[index], value ?? null]),
  multiSet: (pairs) => setMany(pairs, store),
  multiRemove: (names) => delMany(names, store),
  getAllKeys: () => keys(store),
};

export default deviceStorage;
