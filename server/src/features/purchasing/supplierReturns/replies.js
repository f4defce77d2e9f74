import { z } from 'zod';
import {
  Delivery,
  Product,
  StockBatch,
  SupplierReturn,
  SupplierReturnLine,
} from '../../../db/models/index.js';
import { decimal, fieldsOf } from '../../../http/replies.js';

const line = z.object({
  ...fieldsOf(SupplierReturnLine, 'batchId qty looseQty packSize value taxRate net tax deliveryId'),
  ...fieldsOf(StockBatch, 'productId batchNo expiry'),
  ...fieldsOf(Product, 'name strength'),
  ...fieldsOf(Delivery, 'invoiceNo'),
});

export const supplierReturn = z
  .object({
    ...fieldsOf(
      SupplierReturn,
      'id branchId supplierId number reason net tax total businessDate cancelledOn cancelReason at',
    ),
    supplierName: z.string(),
    staffName: z.string(),
    lines: z.array(line),
  })
  .meta({ id: 'SupplierReturn' });

export const returnableBatch = z
  .object({
    ...fieldsOf(
      StockBatch,
      'id batchNo expiry qty looseQty quarantinedQty quarantinedLooseQty packSize value supplierId',
    ),
    ...fieldsOf(Delivery, 'invoiceNo'),
    supplierName: z.string().nullable(),
    taxRate: decimal,
  })
  .meta({ id: 'ReturnableBatch' });
