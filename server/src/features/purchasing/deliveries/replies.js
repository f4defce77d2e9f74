import { z } from 'zod';
import {
  Delivery,
  DeliveryCharge,
  DeliveryCorrection,
  DeliveryLine,
  Product,
  StockBatch,
} from '../../../db/models/index.js';
import { decimal, fieldsOf, id } from '../../../http/replies.js';
import { shownProduct } from '../../stock/productStock/replies.js';
import { purchaseOrder, recalledLots } from '../purchaseOrders/replies.js';
import { PRODUCT_FIELDS } from './readDeliveries.js';

export const deliveredProduct = z.object(fieldsOf(Product, PRODUCT_FIELDS.join(' ')));

const staffName = z.string().nullable();

const lineTerms = z.object({
  ...fieldsOf(StockBatch, 'batchNo expiry'),
  ...fieldsOf(DeliveryLine, 'qty freeQty costPrice discountPercent taxRate'),
});

const line = lineTerms.extend({
  ...fieldsOf(DeliveryLine, 'id productId batchId value formerCost'),
  unitCost: decimal,
  product: deliveredProduct,
});

const details = z.object({
  ...fieldsOf(Delivery, 'supplierId invoiceNo invoiceDate dueDate discount total'),
  supplierName: z.string(),
});

const changeOf = side => z.object({ before: side, after: side });

const correction = z.object({
  ...fieldsOf(DeliveryCorrection, 'id reason at'),
  staffName,
  changes: z.object({
    details: changeOf(details),
    lines: z.array(changeOf(lineTerms.nullable()).extend({ productId: id, name: z.string() })),
  }),
});

export const listedDelivery = details.extend({
  ...fieldsOf(
    Delivery,
    'id number branchId purchaseOrderId status version net tax countsAsPaid at',
  ),
  purchaseOrderNumber: z.int().nullable(),
});

export const delivery = listedDelivery
  .extend({
    staffName,
    lines: z.array(line),
    taxes: z.array(z.object(fieldsOf(DeliveryCharge, 'taxRate net tax'))),
    corrections: z.array(correction),
  })
  .meta({ id: 'Delivery' });

export const savedDelivery = delivery.extend({ recalledLots });

export const receivedOrder = purchaseOrder.extend({ recalledLots });

export const openedDelivery = z.object({ delivery, products: z.array(shownProduct).optional() });
