import { emptyCatalogueCopy } from '@ambervial/domain/products/catalogueCopy';
import { Mutex } from 'async-mutex';
import { api, ask } from './api';
import { isWorthRetrying } from './offlineQueue';
import { applyInSlices, storedCatalogue } from './storedCatalogue';

const RETRY_MS = 5000;

/** It asks nothing, but runs again whenever products may have changed. A long load in a query would hold up every other refresh. */
export const { useProductNewsQuery } = api.injectEndpoints({
  endpoints: build => ({
    productNews: build.query({ queryFn: () => ({ data: null }), providesTags: ['product'] }),
  }),
});

/**
 * A thunk that gives a pharmacy's catalogue as the tablet keeps it. Between `open` and `close`, `catchUp` fetches what
 * has changed. Its state is `{copy, isUnreachable}`, and a new one is told to subscribers.
 */
export const tillCatalogue = (membershipId, tenantId) => (dispatch, _getState, extra) => {
  const turns = new Mutex();
  const listeners = new Set();
  let state = { copy: emptyCatalogueCopy(), isUnreachable: false };
  let revision = 0;
  let isOpen = false;
  let isCatchUpDue = false;
  let retry;
  let reading;

  const isWanted = () => isOpen && extra.isCurrent();
  const stored = storedCatalogue(extra.account, tenantId, isWanted);
  const tell = changes => {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  };

  /** Gives each page after a revision to `take`, and then the last one, unless the till has closed. */
  const fetchPages = async (after, take) => {
    for (let page = { revision: after }; isWanted();) {
      const params = { after: page.revision };
      page = await dispatch(ask({ url: '/till-products', params, membershipId }));
      await take(page);
      if (page.checksum !== null) {
        return page;
      }
    }
    return undefined;
  };

  // The copy in use stays until the new one is whole.
  const replaceCopy = async () => {
    const copy = emptyCatalogueCopy();
    const last = await fetchPages(0, page => applyInSlices(copy, page.items));
    if (last) {
      revision = last.revision;
      stored.noteReplaced();
      tell({ copy });
    }
  };

  const fetchChanges = async () => {
    const last = await fetchPages(revision, async page => {
      await applyInSlices(state.copy, page.items);
      stored.noteChanged(page.items);
      revision = page.revision;
      tell({ isUnreachable: false });
    });
    // As after the server was restored from a backup, or a stored part was lost.
    if (last && last.checksum !== state.copy.checksum()) {
      await replaceCopy();
    }
    await stored.save(state.copy, revision);
  };

  const noteFailure = error => {
    if (error.offline) {
      tell({ isUnreachable: true });
    }
    if (isWanted() && !retry && isWorthRetrying(error)) {
      retry = setTimeout(catchUp, RETRY_MS);
    }
  };

  const stopRetrying = () => {
    clearTimeout(retry);
    retry = undefined;
  };

  const catchUp = () => {
    stopRetrying();
    if (!isCatchUpDue) {
      isCatchUpDue = true;
      turns.runExclusive(() => {
        isCatchUpDue = false;
        return fetchChanges().catch(noteFailure);
      });
    }
  };

  const readStored = async () => {
    // What cannot be read is fetched again.
    revision = await stored.read(state.copy).catch(() => 0);
    tell();
  };

  return {
    open: () => {
      isOpen = true;
      reading ??= turns.runExclusive(readStored);
    },
    close: () => {
      isOpen = false;
      stopRetrying();
    },
    whenRead: () => reading,
    catchUp,
    noteFailure,
    getState: () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
