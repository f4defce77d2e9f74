/** The device's storage, in memory. */
export const createMemoryStorage = () => {
  const values = new Map();
  const read = key => values.get(key) ?? null;

  return {
    getItem: async key => read(key),
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, read(key)])),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
};
