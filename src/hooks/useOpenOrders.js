import { isSupplied } from '@ambervial/domain/orders/suppliedLines';
import { useMemo } from 'react';
import { ANSWER_ONLY } from '../api/api';
import { useMyOpenOrdersQuery } from '../api/orders';

/** The person's orders that are under way, and the products that those will bring. */
export const useOpenOrders = options => {
  const query = useMyOpenOrdersQuery(undefined, { ...ANSWER_ONLY, ...options });

  const open = useMemo(() => {
    const orders = query.data?.items ?? [];
    const coming = orders.flatMap(order => order.lines).filter(isSupplied);
    return { orders, orderedProductIds: coming.map(line => line.productId) };
  }, [query.data]);

  return { ...open, query };
};
