import { useProductSubstancesQuery } from '../../../api/safety';
import {
  useBatchesOnHandQuery,
  useStockLevelQuery,
  useStockMovesInfiniteQuery,
} from '../../../api/stock';
import { useWorkspace } from '../../../hooks/useWorkspace';

const WITHOUT_REDRAWING = { selectFromResult: () => ({}) };

/** The open product's stock. What its details will need is asked for at the same time, and not after the answer. */
export const useOpenLevel = productId => {
  const { branch, can } = useWorkspace();
  const shelf = { branchId: branch.id, productId };
  const skip = !productId;

  useBatchesOnHandQuery(shelf, { ...WITHOUT_REDRAWING, skip });
  useStockMovesInfiniteQuery(shelf, { ...WITHOUT_REDRAWING, skip });
  useProductSubstancesQuery(productId, {
    ...WITHOUT_REDRAWING,
    skip: skip || !can('read', 'patients'),
  });
  return useStockLevelQuery(shelf, { skip });
};
