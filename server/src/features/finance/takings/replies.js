import { z } from 'zod';
import { decimal, plainDate } from '../../../http/replies.js';

export const methodFlows = z.array(
  z.object({
    method: z.string(),
    taken: decimal,
    refunded: decimal,
    spent: decimal,
    repaid: decimal.optional(),
    paidToSuppliers: decimal.optional(),
    putIn: decimal.optional(),
    takenOut: decimal.optional(),
  }),
);

export const salesTotals = z.object({
  saleCount: z.int(),
  discount: decimal,
  refunded: decimal,
  total: decimal,
  rounding: decimal,
  tax: decimal,
  revenue: decimal,
  cost: decimal,
  margin: decimal,
});

export const takingsReply = z.object({
  from: plainDate,
  to: plainDate,
  totals: salesTotals,
  methods: methodFlows,
});
