import { z } from 'zod';
import { Branch, Product, StockBatch, Transfer, TransferLine } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const listedTransferReply = z.object({
  ...fieldsOf(Transfer, 'id number status note fromBranchId toBranchId sentAt closedAt'),
  fromName: z.string(),
  toName: z.string(),
  sentByName: z.string(),
  closedByName: z.string().nullable(),
  missingQty: z.int(),
  missingLooseQty: z.int(),
});

const line = z.object({
  ...fieldsOf(TransferLine, 'batchId qty looseQty value receivedQty receivedLooseQty'),
  ...fieldsOf(StockBatch, 'productId batchNo expiry packSize costPrice supplierId receivedAt'),
  ...fieldsOf(Product, 'name strength'),
  recalled: z.boolean(),
});

export const transferReply = listedTransferReply
  .extend({ lines: z.array(line) })
  .meta({ id: 'Transfer' });

export const destinationReply = z.object(fieldsOf(Branch, 'id name'));
