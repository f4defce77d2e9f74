import { drawOf } from '@ambervial/domain/orders/drawOf';
import { awaitsReview } from '@ambervial/domain/orders/offer';
import { isRejected } from '@ambervial/domain/orders/suppliedLines';
import { isActive } from '@ambervial/domain/prescriptions/draws';
import { useState } from 'react';
import { useSafetyChecks } from '../safety/useSafetyChecks';
import { useItemsOnFile } from './useItemsOnFile';

/**
 * An order's lines as the pharmacist is about to decide them, and their `checks`. A line has the `item` that it will
 * draw on, a `spare` one on file that it could, and the `substitute` being considered.
 */
export const useReviewLines = (order, isDeciding) => {
  const items = useItemsOnFile(order);
  const [plans, setPlans] = useState({});

  const lines = order.lines.map(line => {
    const { drawsOnSpare, substitute } = (awaitsReview(line) && plans[line.id]) || {};
    const own = items.find(item => item.id === line.prescriptionItemId);
    const spare =
      own && isActive(own)
        ? undefined
        : items.find(item => isActive(item) && item.productId === line.productId);
    return {
      ...line,
      item: (drawsOnSpare && spare) || own,
      spare,
      substitute,
      plan: changes => setPlans(all => ({ ...all, [line.id]: { ...all[line.id], ...changes } })),
    };
  });

  const checks = useSafetyChecks({
    ...(isDeciding && { patientId: order.patientId, orderId: order.id }),
    lines: lines
      .filter(line => !isRejected(line))
      .map(line => ({
        ...drawOf(line),
        ...(line.item && { prescriptionItemId: line.item.id }),
        ...(line.substitute && { productId: line.substitute.id }),
      })),
  });
  return { lines, checks };
};
