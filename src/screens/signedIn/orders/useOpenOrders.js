import { LIMITS } from '@ambervial/domain/limits';
import { itemsOf } from '../../../api/api';
import { useOrdersInfiniteQuery } from '../../../api/orders';

/** The person's orders that are under way, and the products that those will bring. */
export const useOpenOrders = () => {
  const { data, isLoading } = useOrdersInfiniteQuery({ open: true, limit: LIMITS.pageSize });
  const orders = itemsOf(data);
  const comingLines = orders
    .flatMap(order => order.lines)
    .filter(line => line.reviewStatus !== 'rejected' && line.available !== 0);

  return { orders, orderedProductIds: comingLines.map(line => line.productId), isLoading };
};
