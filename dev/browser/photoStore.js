const STORE_NAME = 'photos';

let databasePromise;

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase() {
  const request = indexedDB.open('rollside');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return waitForRequest(request);
}

async function runRequest(mode, createRequest) {
  databasePromise ??= openDatabase();
  const transaction = (await databasePromise).transaction(STORE_NAME, mode);
  return waitForRequest(createRequest(transaction.objectStore(STORE_NAME)));
}

/** Keeps photo files in IndexedDB. */
export const photoStore = {
  writeFile: (fileName, bytes) => runRequest('readwrite', (store) => store.add(bytes, fileName)),
  readFile: (fileName) => runRequest('readonly', (store) => store.get(fileName)),
  deleteFile: (fileName) => runRequest('readwrite', (store) => store.delete(fileName)),
  listFileNames: () => runRequest('readonly', (store) => store.getAllKeys()),
};
