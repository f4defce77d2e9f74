import { useEffect, useEffectEvent, useMemo, useSyncExternalStore } from 'react';
import { useProductsInfiniteQuery } from '../../../api/products';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useIsCutOff } from './useCatalogue';

const STORED_TILES = 30;

const answered = data => ({ data, currentData: data });

/** The paged `query` for the shelf's tiles. Where it `isStale`, they are the last that came, or else the tablet's own. */
export const useShelf = (catalogue, { q, category }) => {
  const branchId = useWorkspace().branch.id;
  const query = useProductsInfiniteQuery(q ? { branchId, q } : { branchId, category, sort: 'top' });
  const { error, currentData } = query;
  const isCutOff = useIsCutOff(catalogue);
  const isStale = isCutOff || Boolean(error?.offline);
  const stored = useSyncExternalStore(catalogue.subscribe, () => isStale && catalogue.getState());

  useEffect(() => {
    if (error?.offline) {
      catalogue.noteFailure(error);
    }
  }, [catalogue, error]);
  const askAgain = useEffectEvent(() => error?.offline && query.refetch());
  useEffect(() => {
    if (!isCutOff) {
      askAgain();
    }
  }, [isCutOff]);

  const found = useMemo(() => {
    const search = { ...(q ? { q } : { category }), limit: STORED_TILES };
    return stored && !stored.copy.isEmpty() && { pages: [{ items: stored.copy.search(search) }] };
  }, [stored, q, category]);

  const tiles = isStale && (currentData ?? found);
  return { isStale, query: tiles ? answered(tiles) : query };
};
