// IndexedDB, since localStorage is small and the offline cache needs it.
const STORE = 'kept';

function open() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('files');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function inStore(mode, ask) {
  const database = await open();
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE, mode);
    const request = ask(transaction.objectStore(STORE));
    transaction.oncomplete = () => resolve(request.result ?? null);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

export const disk = {
  read: (key) => inStore('readonly', (store) => store.get(key)),
  write: (key, bytes) => inStore('readwrite', (store) => store.put(bytes, key)),
  erase: () => inStore('readwrite', (store) => store.clear()),
};
