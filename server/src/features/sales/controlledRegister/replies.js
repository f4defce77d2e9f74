import { z } from 'zod';
import { Product, RegisterEntry } from '../../../db/models/index.js';
import { fieldsOf, instant } from '../../../http/replies.js';

const correctable = z.object({
  ...fieldsOf(RegisterEntry, 'party address prescriber collectedBy idChecked'),
  units: z.int(),
});

export const entryReply = correctable
  .extend({
    ...fieldsOf(
      RegisterEntry,
      `id branchId productId productName number at kind countedUnits lots suppliedBy
       witnessName witnessId reason correctsNumber saleId staffName`,
    ),
    balance: z.int(),
    document: z.object({ type: z.string(), number: z.int() }).nullable(),
    correctedBy: z.array(z.int()),
    asCorrected: correctable.partial(),
  })
  .meta({ id: 'RegisterEntry' });

export const registerReply = z.object({
  ...fieldsOf(Product, 'id name strength form packSize controlled'),
  balance: z.int(),
  checkedAt: instant.nullable(),
  difference: z.int(),
});
