export const storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getMany: async keys => Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
  getAllKeys: async () => Object.keys(localStorage),
};

export const keystore = {
  read: () => storage.getItem('keystore'),
  write: secret => storage.setItem('keystore', secret),
  clear: () => storage.removeItem('keystore'),
};
