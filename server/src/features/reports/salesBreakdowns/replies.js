import { z } from 'zod';
import { Sale, SaleLine } from '../../../db/models/index.js';
import { decimal, fieldsOf, id, plainDate } from '../../../http/replies.js';
import { reportOf } from '../tables/replies.js';

const takings = { ...fieldsOf(Sale, 'discount total tax cost'), revenue: decimal, margin: decimal };

const receiptTotals = z.object({ saleCount: z.int(), refunded: decimal, ...takings });

const receiptPart = {
  kind: z.enum(['sale', 'refund']),
  ...fieldsOf(Sale, 'id receiptNo at branchId'),
  ...fieldsOf(SaleLine, 'saleId position'),
  date: plainDate,
  time: z.string(),
  branchName: z.string(),
};

const paid = { method: z.string(), amount: decimal };

export const linesPage = reportOf(
  { ...receiptPart, ...fieldsOf(SaleLine, 'productId name qty looseQty taxRate'), ...takings },
  receiptTotals,
);

export const paymentsPage = reportOf(
  { ...receiptPart, ...paid, reference: z.string().nullable() },
  z.object({ methods: z.array(z.object(paid)) }),
);

export const cashiersPage = reportOf(
  { id, cashierName: z.string(), ...receiptTotals.shape },
  receiptTotals,
);
