const DATABASE_NAME = 'earshot-preview';
const STORE_NAME = 'entries';

const awaitRequest = request =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** A Map that reports the key of each change. */
class ObservedMap extends Map {
  set(key, value) {
    this.onChange?.(key);
    return super.set(key, value);
  }

  delete(key) {
    this.onChange?.(key);
    return super.delete(key);
  }

  clear() {
    [...this.keys()].forEach(key => this.delete(key));
  }
}

/** Keeps Maps in IndexedDB, so that the phones' data survives a reload. */
export const openPreviewDatabase = async () => {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME);
  const database = await awaitRequest(openRequest);
  const openStore = mode =>
    database.transaction(STORE_NAME, mode).objectStore(STORE_NAME);
  let isErased = false;

  /** Changes within `saveDelayMs` are written in one transaction. */
  const openMap = async (name, saveDelayMs = 0) => {
    const range = IDBKeyRange.bound([name], [name, []]);
    const records = await awaitRequest(openStore('readonly').getAll(range));
    const map = new ObservedMap(records);
    const changedKeys = new Set();

    const saveChanges = () => {
      const store = openStore('readwrite');
      for (const key of changedKeys) {
        if (map.has(key) && !isErased) {
          store.put([key, map.get(key)], [name, key]);
        } else {
          store.delete([name, key]);
        }
      }
      changedKeys.clear();
    };

    map.onChange = key => {
      if (changedKeys.size === 0) {
        setTimeout(saveChanges, saveDelayMs);
      }
      changedKeys.add(key);
    };
    return map;
  };

  const eraseAll = () => {
    isErased = true;
    return awaitRequest(openStore('readwrite').clear());
  };

  return {openMap, eraseAll};
};
