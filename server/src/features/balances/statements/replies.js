import { z } from 'zod';
import { BalanceEntry } from '../../../db/models/index.js';
import { decimal, fieldsOf, pageOf } from '../../../http/replies.js';

const line = z
  .object({
    ...fieldsOf(
      BalanceEntry,
      'id branchId kind documentId isCorrection reference date amount note',
    ),
    method: z.string().nullable(),
    balance: decimal,
  })
  .meta({ id: 'StatementLine' });

export const statementReply = pageOf(line).extend({
  totals: z.object({ openingBalance: decimal, closingBalance: decimal }).optional(),
});
