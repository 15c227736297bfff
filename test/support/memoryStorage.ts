/** An AsyncStorage stand-in. Set `isFull` to make writes fail. */
export function createMemoryStorage(initialValues = {}) {
  const storage = {
    values: new Map(Object.entries(initialValues)),
    writtenKeys: [],
    isFull: false,
    getItem: async (key) => storage.values.get(key) ?? null,
    async setItem(key, value) {
      if (storage.isFull) throw new Error('database or disk is full');
      storage.values.set(key, value);
      storage.writtenKeys.push(key);
    },
    multiRemove: async (keys) => keys.forEach((key) => storage.values.delete(key)),
  };
  return storage;
}
