import { isService } from '@ambervial/domain/products/kinds';
import { lotsToHandOver } from '@ambervial/domain/sales/lotsToHandOver';
import { useDeferredValue } from 'react';
import { usePickListQuery } from '../../../api/orders';
import { useBatchesToSellQuery } from '../../../api/sales';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** `lotsToHandOver` for a cart's line. `orderId` is the order that the cart hands over, if any. */
export const useLineLots = (line, orderId) => {
  const { branch } = useWorkspace();
  // The line shows first, and then asks which batch to hand over.
  const isShown = useDeferredValue(true, false);
  const { currentData: batches } = useBatchesToSellQuery(
    { branchId: branch.id, productId: line.productId },
    { skip: !isShown || isService(line) },
  );
  const { currentData: pickList } = usePickListQuery(orderId, { skip: !orderId });
  const isKnown = batches && (!orderId || pickList);

  return lotsToHandOver(line, isKnown ? batches : [], pickList?.items);
};
