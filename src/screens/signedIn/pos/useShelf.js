import { withServerMatches } from '@ambervial/domain/products/withServerMatches';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useMemo, useSyncExternalStore } from 'react';
import { itemsOf } from '../../../api/api';
import { useProductsInfiniteQuery } from '../../../api/products';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useIsCutOff } from './useCatalogue';

const OWN_TILES = 30;

// Every sale refreshes the shelf, which is drawn again only if that changes it.
const TILES_ONLY = {
  selectFromResult: ({ data, currentData, error, hasNextPage, isFetchingNextPage }) => ({
    data,
    currentData,
    error,
    hasNextPage,
    isFetchingNextPage,
  }),
};

const asPages = items => ({ pages: [{ items }] });

/** The tablet's own products for a search, or for a stale shelf. While online they stay as they were first shown. */
const useOwnProducts = (catalogue, { q, category, isStale }) => {
  const followed = useSyncExternalStore(catalogue.subscribe, () => isStale && catalogue.getState());

  return useMemo(() => {
    const { copy } = followed || catalogue.getState();
    const search = { ...(q ? { q } : { category }), limit: OWN_TILES };
    return (q || followed) && !copy.isEmpty() ? copy.search(search) : undefined;
  }, [catalogue, followed, q, category]);
};

const tilesOf = ({ own, answer, q, isStale }) => {
  if (answer) {
    return q && own ? asPages(withServerMatches(own, itemsOf(answer))) : answer;
  }
  // Only the server can say that nothing matches, since it forgives typos.
  return own && (isStale || own.length > 0) ? asPages(own) : undefined;
};

/**
 * The paged `query` for the shelf's tiles, and the search `q` that they answer. A search shows the tablet's own matches
 * while it `awaitsServer`. Where it `isStale`, the tiles are the last that came, or else the tablet's own.
 */
export const useShelf = (catalogue, { q, category }) => {
  const branchId = useWorkspace().branch.id;
  const listed = useProductsInfiniteQuery({ branchId, category, sort: 'top' }, TILES_ONLY);
  const searched = useProductsInfiniteQuery(q ? { branchId, q } : skipToken, TILES_ONLY);
  const query = q ? searched : listed;
  const { error, currentData: answer } = query;
  const isCutOff = useIsCutOff(catalogue);
  const isStale = isCutOff || Boolean(error?.offline);
  const own = useOwnProducts(catalogue, { q, category, isStale });

  useEffect(() => {
    if (error?.offline) {
      catalogue.noteFailure(error);
    }
  }, [catalogue, error]);
  const askAgain = useEffectEvent(() =>
    [listed, query].filter(asked => asked.error?.offline).forEach(asked => asked.refetch()),
  );
  useEffect(() => {
    if (!isCutOff) {
      askAgain();
    }
  }, [isCutOff]);

  return useMemo(() => {
    const tiles = tilesOf({ own, answer, q, isStale });
    // An earlier search's tiles never stand in, since they would change under a finger.
    const data = q ? tiles : (tiles ?? query.data);
    return {
      q,
      isStale,
      awaitsServer: !answer && !error && !isStale,
      query: { ...(!(isStale && tiles) && query), data, currentData: tiles },
    };
  }, [own, answer, error, q, isStale, query]);
};
