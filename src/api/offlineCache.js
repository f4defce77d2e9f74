import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';
import { api } from './api';

export const cacheFolder = account => account.folder('cache');

/**
 * Spread into a personal endpoint to keep its last answer on the device, so that it opens without a connection.
 * Each argument is stored apart: use `keeps` to leave out searches and other arguments without end.
 */
export const keptOffline = (keeps = () => true) => ({
  onQueryStarted: async (arg, { queryFulfilled, getCacheEntry, dispatch, extra }) => {
    const { data: value, error } = await queryFulfilled.catch(failure => failure);
    const { endpointName, data: shown } = getCacheEntry();
    if (!endpointName || !keeps(arg) || !extra.isCurrent()) {
      return;
    }
    const cache = cacheFolder(extra.account);
    const key = defaultSerializeQueryArgs({ endpointName, queryArgs: arg });
    if (!error) {
      await cache.write(key, { endpointName, arg, value });
      return;
    }
    const stored = error.offline && shown === undefined && (await cache.read(key));
    if (stored) {
      dispatch(api.util.upsertQueryEntries([stored]));
      // This try either brings fresh data or marks the stored copy as stale.
      dispatch(api.endpoints[endpointName].initiate(arg, { subscribe: false, forceRefetch: true }));
    }
  },
});

/** The action that puts every stored answer back, so that screens open at once. */
export const readOfflineCache = async account => {
  const entries = await cacheFolder(account).readAll();
  return api.util.upsertQueryEntries(entries.filter(entry => api.endpoints[entry.endpointName]));
};

/** Stores the answer of an endpoint that takes no argument. */
export const writeOfflineCopy = (account, endpointName, value) =>
  cacheFolder(account).write(defaultSerializeQueryArgs({ endpointName }), { endpointName, value });

/** Changes the stored answer of an endpoint that takes no argument, if there is one. */
export const changeOfflineCopy = async (account, endpointName, change) => {
  const key = defaultSerializeQueryArgs({ endpointName });
  const stored = await cacheFolder(account).read(key);
  if (stored) {
    await writeOfflineCopy(account, endpointName, change(stored.value));
  }
};
