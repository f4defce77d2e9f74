import { z } from 'zod';
import { cancellationSchema, paymentCancellationSchema } from './balances.js';
import { amount, branchChoice, id, optional, searchQuery, text } from './fields.js';
import { payOutSchema, seenAmount } from './finance.js';
import { approvalSchema } from './sales.js';

/** Null allows no credit at all, and zero only with approval. */
export const creditLimitSchema = z.object({ creditLimit: optional(amount) });

export const debtorsQuerySchema = searchQuery.extend(branchChoice.shape);

const ofAccount = { patientId: id, expectedBalance: seenAmount };

export const repaymentSchema = payOutSchema
  .omit({ date: true, fromDrawer: true })
  .extend({ ...ofAccount, reference: optional(text(60)) });

export const repaymentCancellationSchema = paymentCancellationSchema.extend({
  approval: optional(approvalSchema),
});

export const debtWriteOffSchema = payOutSchema
  .pick({ id: true, amount: true })
  .extend({ ...ofAccount, ...cancellationSchema.shape });
