import { z } from 'zod';
import {
  Delivery,
  Product,
  PurchaseOrder,
  PurchaseOrderLine,
  Recall,
} from '../../../db/models/index.js';
import { decimal, fieldsOf } from '../../../http/replies.js';

const line = z.object({
  ...fieldsOf(PurchaseOrderLine, 'productId qty received'),
  unitCost: decimal.nullable(),
});

export const purchaseOrderHeading = z.object(
  fieldsOf(
    PurchaseOrder,
    'id number branchId supplierId status version note createdAt submittedAt',
  ),
);

export const listedPurchaseOrder = purchaseOrderHeading.extend({
  supplierName: z.string(),
  lines: z.array(line),
  orderedTotal: decimal,
  total: decimal,
});

export const purchaseOrder = listedPurchaseOrder
  .extend({
    lines: z.array(
      line.extend({
        ...fieldsOf(Product, 'name strength form packSize barcode otherBarcodes tracking taxRate'),
        charged: decimal,
      }),
    ),
    deliveries: z.array(z.object(fieldsOf(Delivery, 'id number invoiceNo invoiceDate total'))),
  })
  .meta({ id: 'PurchaseOrder' });

export const recalledLots = z.array(z.object(fieldsOf(Recall, 'productId batchNo reason')));
