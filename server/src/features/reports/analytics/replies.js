import { z } from 'zod';
import { Order, OrderLine, Product } from '../../../db/models/index.js';
import { decimal, fieldsOf, id, plainDate } from '../../../http/replies.js';

const revenueOfPeriod = z.object({
  from: plainDate,
  to: plainDate,
  revenue: decimal,
  days: z.array(z.object({ date: plainDate, revenue: decimal })),
});

const units = {
  requested: z.int(),
  requestedLoose: z.int(),
  supplied: z.int(),
  suppliedLoose: z.int(),
};

export const analytics = z
  .object({
    current: revenueOfPeriod,
    previous: revenueOfPeriod,
    topProducts: z.array(
      z.object({
        ...fieldsOf(Product, 'id name strength'),
        qty: z.int(),
        looseQty: z.int(),
        revenue: decimal,
      }),
    ),
    stockOuts: z.array(z.object({ branchId: id, branchName: z.string(), count: z.int() })),
    fillRate: z.object({ ...units, share: z.number().nullable() }),
  })
  .meta({ id: 'Analytics' });

export const stockOut = z.object({
  ...fieldsOf(Product, 'id name strength form packSize'),
  onHand: z.int(),
  onHandLoose: z.int(),
});

export const orderFill = z.object({
  ...fieldsOf(OrderLine, 'id name'),
  ...fieldsOf(Order, 'number submittedAt'),
  ...units,
  short: z.int(),
  shortLoose: z.int(),
});
