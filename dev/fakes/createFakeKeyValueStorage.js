const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;

/**
 * An in-memory AsyncStorage with the limits of both platforms: `multiSet` is not atomic, and a value
 * above 2 MB cannot be read back. Set `faults.beforeRead` or `faults.beforeWrite` to a function that
 * throws to simulate a failure; each runs once per key.
 */
export function createFakeKeyValueStorage(initialValues = {}) {
  const valuesByKey = new Map(Object.entries(initialValues));
  const faults = { beforeRead: null, beforeWrite: null };

  function readValue(key) {
    faults.beforeRead?.(key);
    const value = valuesByKey.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_MAX_READ_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  function writeValues(keyValuePairs) {
    if (keyValuePairs.length === 0) throw new Error('keyValuePairs must not be empty');
    for (const [key, value] of keyValuePairs) {
      faults.beforeWrite?.(key, value);
      if (value === null) valuesByKey.delete(key);
      else valuesByKey.set(key, value);
    }
  }

  return {
    faults,
    getValues: () => Object.fromEntries(valuesByKey),
    getAllKeys: async () => [...valuesByKey.keys()],
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    setItem: async (key, value) => writeValues([[key, value]]),
    multiSet: async (keyValuePairs) => writeValues(keyValuePairs),
    removeItem: async (key) => writeValues([[key, null]]),
    multiRemove: async (keys) => writeValues(keys.map((key) => [key, null])),
  };
}
