const STORAGE_FORMAT = 1;

class StorageFailed extends Error {
  code = 'storage';
}

const READ_FAILED = 'The data on this device could not be read. Nothing has been deleted.';
const WRITE_FAILED = 'This device is full, or its storage failed. Free some space and try again.';

/**
 * The device's storage for as long as one user's turn lasts. `end` waits for what is under way and
 * refuses the rest, so that nothing of theirs is written after their data has been wiped.
 */
export const leaseStorage = (storage) => {
  const underWay = new Set();
  let ended = false;

  const guarded =
    (method, message) =>
    async (...args) => {
      if (ended) throw new StorageFailed('You were signed out before this could be saved.');
      const call = storage[method](...args);
      underWay.add(call);
      try {
        return await call;
      } catch (cause) {
        throw new StorageFailed(message, { cause });
      } finally {
        underWay.delete(call);
      }
    };

  return {
    getItem: guarded('getItem', READ_FAILED),
    multiGet: guarded('multiGet', READ_FAILED),
    getAllKeys: guarded('getAllKeys', READ_FAILED),
    setItem: guarded('setItem', WRITE_FAILED),
    multiSet: guarded('multiSet', WRITE_FAILED),
    multiRemove: guarded('multiRemove', WRITE_FAILED),
    end: async () => {
      ended = true;
      await Promise.allSettled(underWay);
    },
  };
};

export const keysUnder = async (storage, prefix) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const removeKeys = async (storage, keys) => {
  if (keys.length > 0) await storage.multiRemove(keys);
};

/** Stored JSON, or null if it is absent or damaged. */
export const readJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** Refuses storage written by a later release, which this one might damage. */
export const requireKnownFormat = async (storage) => {
  const format = await storage.getItem('format');
  if (format === null) await storage.setItem('format', String(STORAGE_FORMAT));
  if (Number(format) > STORAGE_FORMAT) {
    throw new StorageFailed('The data on this device is from a newer release. Update the app.');
  }
};
