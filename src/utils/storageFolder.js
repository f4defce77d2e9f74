/** A view of the device's storage under one prefix, holding JSON values. */
export const storageFolder = (storage, prefix) => {
  const storedKeys = async () =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix)).sort();

  return {
    prefix,
    folder: name => storageFolder(storage, `${prefix}${name}/`),
    read: async key => JSON.parse(await storage.getItem(prefix + key)),
    write: (key, value) => storage.setItem(prefix + key, JSON.stringify(value)),
    remove: key => storage.removeItem(prefix + key),
    readAll: async () => {
      const keys = await storedKeys();
      const values = await storage.getMany(keys);
      return keys.filter(key => values[key]).map(key => JSON.parse(values[key]));
    },
    clear: async ({ except = [] } = {}) =>
      storage.removeMany(
        (await storedKeys()).filter(key => !except.includes(key.slice(prefix.length))),
      ),
  };
};

/** Tablets are shared, so everything stored belongs to one account. */
export const accountFolder = (storage, profileId) =>
  storageFolder(storage, `accounts/${profileId}/`);
