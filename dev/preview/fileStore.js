const DATABASE_NAME = 'bolbol-preview';
const STORE_NAME = 'files';

function waitForResult(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Opens the IndexedDB store of `{path, blob}` records. */
export async function openFileStore() {
  const request = indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () =>
    request.result.createObjectStore(STORE_NAME, {keyPath: 'path'});
  const database = await waitForResult(request);
  database.onversionchange = () => database.close();

  function commitChange(applyChange) {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, 'readwrite');
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
      applyChange(transaction.objectStore(STORE_NAME));
    });
  }

  return {
    listFiles: () =>
      waitForResult(
        database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
      ),
    putFile: (path, blob) => commitChange(store => store.put({path, blob})),
    deleteFile: path => commitChange(store => store.delete(path)),
  };
}
