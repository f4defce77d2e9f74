import { z } from 'zod';
import { Product, Sale, StockBatch } from '../../../db/models/index.js';
import { decimal, fieldsOf, id, pageOf, plainDate } from '../../../http/replies.js';
import { salesTotals } from '../../finance/takings/replies.js';

// Only the first page has the totals.
export const reportOf = (row, totals) =>
  pageOf(z.object(row)).extend({ totals: totals.optional() });

const stock = { qty: z.int(), looseQty: z.int(), value: decimal };

export const salesPage = reportOf(
  {
    kind: z.enum(['sale', 'refund', 'cost_correction']),
    ...fieldsOf(Sale, 'id at branchId'),
    receiptNo: z.int().nullable(),
    saleId: id.nullable(),
    productName: z.string().nullable(),
    date: plainDate,
    time: z.string(),
    branchName: z.string(),
    methods: z.array(z.string()),
    ...salesTotals.omit({ saleCount: true, refunded: true }).shape,
  },
  salesTotals,
);

export const valuationPage = reportOf(
  { ...fieldsOf(Product, 'id name sortName strength form packSize sku'), productId: id, ...stock },
  z.object({ ...stock, inTransit: decimal }),
);

export const expiringPage = reportOf(
  {
    ...fieldsOf(StockBatch, 'id branchId productId batchNo expiry costPrice'),
    ...fieldsOf(Product, 'name strength form packSize sku'),
    branchName: z.string(),
    ...stock,
  },
  z.object({ batchCount: z.int(), ...stock }),
);
