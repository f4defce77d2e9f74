import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { api } from '../api/api';
import { readOfflineCache } from '../api/offlineCache';
import { deviceSlices, memorySlices, savedSlices } from './slices';

/**
 * Opens the store of one session, or of none. No store outlives its session, so one account's data
 * cannot show in another's. Thunks and endpoints get `context` as their extra argument.
 */
export const openStore = async context => {
  const { device, account } = context;
  const savedUnder = (keyPrefix, slices) =>
    slices.map(({ name, reducer }) => [
      name,
      account
        ? persistReducer({ key: name, keyPrefix, storage: device.storage, timeout: 0 }, reducer)
        : reducer,
    ]);

  const store = configureStore({
    reducer: Object.fromEntries([
      [api.reducerPath, api.reducer],
      ...savedUnder(account?.folder('state').prefix, savedSlices),
      ...savedUnder('device/', deviceSlices),
      ...memorySlices.map(slice => [slice.name, slice.reducer]),
    ]),
    middleware: defaults =>
      // Uploads carry files and callbacks in their arguments, which the two checks would walk on every action.
      defaults({
        thunk: { extraArgument: context },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });

  if (!account) {
    return { store };
  }
  let persistor;
  await Promise.all([
    new Promise(resolve => {
      persistor = persistStore(store, null, resolve);
    }),
    readOfflineCache(account).then(store.dispatch),
  ]);
  return { store, persistor };
};
