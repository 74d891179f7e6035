import { createFakeDisk } from '../libraries/fakeDisk';

const STORE_NAME = 'files';

const awaitEvent = (target, eventName) =>
  new Promise((resolve, reject) => {
    target.addEventListener(eventName, () => resolve(target.result));
    target.addEventListener('error', event => reject(event.target.error));
  });

/** Opens a fake disk whose `saveChanges` mirrors it to IndexedDB. */
export async function openBrowserDisk() {
  const request = indexedDB.open('preview-disk');
  request.onupgradeneeded = () =>
    request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
  const database = await awaitEvent(request, 'success');
  const records = await awaitEvent(
    database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
    'success',
  );
  const entries = new Map(records.map(({ path, entry }) => [path, entry]));
  let savedEntries = new Map(entries);

  function saveChanges() {
    const transaction = database.transaction(STORE_NAME, 'readwrite', {
      durability: 'relaxed',
    });
    const store = transaction.objectStore(STORE_NAME);
    for (const path of savedEntries.keys()) {
      if (!entries.has(path)) {
        store.delete(path);
      }
    }
    for (const [path, entry] of entries) {
      if (savedEntries.get(path) !== entry) {
        store.put({ path, entry });
      }
    }
    savedEntries = new Map(entries);
    return awaitEvent(transaction, 'complete');
  }

  return { ...createFakeDisk(entries), saveChanges };
}
