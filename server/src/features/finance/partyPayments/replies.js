import { z } from 'zod';
import { PartyPayment } from '../../../db/models/index.js';
import { fieldsOf, id, instant } from '../../../http/replies.js';

export const partyPaymentReply = z.object({
  ...fieldsOf(PartyPayment, 'id branchId amount method reference note businessDate tillDate at'),
  staffName: z.string(),
  inOpenTill: z.boolean(),
  cancelledAt: instant.nullable(),
  cancelReason: z.string().nullable(),
});

export const supplierPaymentReply = partyPaymentReply
  .extend({ supplierId: id })
  .meta({ id: 'SupplierPayment' });

export const insurerPaymentReply = partyPaymentReply
  .extend({ insurerId: id })
  .meta({ id: 'InsurerPayment' });
