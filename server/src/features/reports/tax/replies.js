import { z } from 'zod';
import { decimal } from '../../../http/replies.js';
import { reportOf } from '../tables/replies.js';

export const taxPage = reportOf(
  {
    side: z.enum(['sales', 'purchases']),
    taxRate: decimal,
    net: decimal,
    tax: decimal,
    total: decimal,
  },
  z.object({ onSales: decimal, onPurchases: decimal, due: decimal }),
);
