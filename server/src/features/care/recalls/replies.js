import { z } from 'zod';
import { Branch, Notice, Patient, Product, Profile, Recall } from '../../../db/models/index.js';
import { fieldsOf, instant, pageOf } from '../../../http/replies.js';

export const recall = z
  .object({
    ...fieldsOf(Recall, 'id productId batchNo reason at liftedAt liftReason'),
    ...fieldsOf(Product, 'name strength'),
    byName: z.string(),
    liftedByName: z.string().nullable(),
    notified: z.int(),
    read: z.int(),
  })
  .meta({ id: 'Recall' });

export const recallCustomer = z.object({
  ...fieldsOf(Notice, 'id mailedAt mailRefused readAt'),
  ...fieldsOf(Profile, 'phone email'),
  name: z.string(),
  hasRead: z.boolean(),
});

export const recallWalkIns = pageOf(
  z.object({
    ...fieldsOf(Patient, 'id fullName phone'),
    suppliedAt: instant,
    reachedAt: instant.nullable(),
    reachedByName: z.string().nullable(),
  }),
).extend({ total: z.int(), reached: z.int() });

const lotAtBranch = z.object({
  ...fieldsOf(Branch, 'id name'),
  received: z.int(),
  receivedLoose: z.int(),
  sold: z.int(),
  soldLoose: z.int(),
  transferred: z.int(),
  transferredLoose: z.int(),
  adjusted: z.int(),
  adjustedLoose: z.int(),
  remaining: z.int(),
  remainingLoose: z.int(),
});

export const lotTrace = z
  .object({
    everStocked: z.boolean(),
    suppliers: z.array(z.string()),
    branches: z.array(lotAtBranch),
    inTransit: z.int(),
    inTransitLoose: z.int(),
    customers: z.int(),
    lookalikes: z.array(z.string()),
  })
  .meta({ id: 'LotTrace' });

export const openedRecall = z.object({
  ...fieldsOf(Recall, 'id productId batchNo'),
  trace: lotTrace,
  walkIns: recallWalkIns.optional(),
  customers: pageOf(recallCustomer).optional(),
});
