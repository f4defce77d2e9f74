import { z } from 'zod';
import { Expense } from '../../../db/models/index.js';
import { decimal, fieldsOf, pageOf } from '../../../http/replies.js';

export const expenseReply = z
  .object({
    ...fieldsOf(
      Expense,
      'id branchId category amount method note membershipId businessDate tillDate at',
    ),
    staffName: z.string(),
    closed: z.boolean(),
  })
  .meta({ id: 'Expense' });

export const expensesReply = pageOf(expenseReply).extend({
  totals: z.object({ amount: decimal }).optional(),
});
