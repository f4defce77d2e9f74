const STORED_AS = 'deviceKey';

/** The server knows this tablet by its key, and keeps strangers' wrong tries apart from its own. It outlives sign-out. */
export const readDeviceKey = storage => storage.getItem(STORED_AS);

export const writeDeviceKey = (storage, deviceKey) => storage.setItem(STORED_AS, deviceKey);
