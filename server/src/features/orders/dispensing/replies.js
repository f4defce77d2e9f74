import { z } from 'zod';
import { Product, StockBatch } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const shelfReply = z
  .object({
    product: z.object(
      fieldsOf(
        Product,
        'id name genericName strength form packSize price loosePrice taxRate tracking shelf controlled archived',
      ),
    ),
    sellable: z.int(),
    sellableLoose: z.int(),
    batches: z.array(
      z.object({
        ...fieldsOf(StockBatch, 'id batchNo expiry packSize quarantinedQty quarantinedLooseQty'),
        usableQty: z.int(),
        usableLooseQty: z.int(),
        heldQty: z.int(),
        heldLooseQty: z.int(),
      }),
    ),
  })
  .meta({ id: 'DispensingShelf' });
