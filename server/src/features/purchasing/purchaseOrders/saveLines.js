import { hasCost } from '@ambervial/domain/procurement/purchaseOrders';
import { PurchaseOrderLine } from '../../../db/models/index.js';

/** Stores an order's lines. Of a line that is already there, a delivery changes only what was received and its cost. */
export const saveLines = (purchaseOrderId, lines) =>
  PurchaseOrderLine.bulkCreate(
    lines.map((line, position) => ({
      ...line,
      purchaseOrderId,
      position,
      hasCost: hasCost(line),
      unitCost: line.unitCost ?? 0,
    })),
    { updateOnDuplicate: ['received', 'hasCost', 'unitCost'], returning: false },
  );
