// AsyncStorage's own browser build reads key by key, which is three times
// slower than reading a range when the app opens with many records.
const STORE = 'entries';

const connections = new Map();

const connect = name =>
  new Promise((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => {
      connections.delete(name);
      reject(request.error);
    };
  });

/** Resolves with the results of the requests that `ask` makes, once they commit. */
const transact = async (name, mode, ask) => {
  if (!connections.has(name)) connections.set(name, connect(name));
  const transaction = (await connections.get(name)).transaction(STORE, mode);
  const requests = ask(transaction.objectStore(STORE));
  // Left to itself, it would first wait for each reply to reach this thread.
  transaction.commit();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(requests.map(each => each.result));
    transaction.onabort = () => reject(transaction.error);
  });
};

const open = name => {
  const read = ask => transact(name, 'readonly', ask);
  const write = ask => transact(name, 'readwrite', ask);

  return {
    getAllKeys: async () => (await read(store => [store.getAllKeys()]))[0],

    async getMany(wanted) {
      const sorted = [...wanted].sort();
      const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
      const [keys, values] = await read(store => [
        store.getAllKeys(range),
        store.getAll(range),
      ]);
      const found = new Map(keys.map((key, index) => [key, values[index]]));
      return Object.fromEntries(wanted.map(k => [k, found.get(k) ?? null]));
    },

    getItem: async key => (await read(store => [store.get(key)]))[0] ?? null,

    setMany: entries =>
      write(store =>
        Object.entries(entries).map(([key, value]) => store.put(value, key)),
      ),

    removeMany: keys => write(store => keys.map(key => store.delete(key))),
  };
};

/** Named key-value databases. Here a value may also be a blob or a CryptoKey. */
export const storage = { open };
