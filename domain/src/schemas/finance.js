import Big from 'big.js';
import { z } from 'zod';
import { EXPENSE_CATEGORIES, EXPENSE_METHODS } from '../finance/till.js';
import {
  amount,
  because,
  branchChoice,
  dateRange,
  formatQuery,
  id,
  optional,
  pageQuery,
  plainDate,
  text,
} from './fields.js';

/** A figure as the server gave it, sent back so that the write is refused if it has moved since. */
export const seenAmount = z
  .string()
  .regex(/^-?\d{1,20}(\.\d{1,4})?$/)
  .optional();

export const periodSchema = branchChoice.extend(dateRange.shape);

export const periodPageSchema = periodSchema.extend(pageQuery.shape);

export const reportQuerySchema = periodPageSchema.extend(formatQuery('csv').shape);

export const tillQuerySchema = branchChoice.extend({ date: optional(plainDate) });

export const openingFloatSchema = tillQuerySchema.extend({ openingFloat: amount });

export const payOutSchema = tillQuerySchema.extend({
  id,
  amount: amount.refine(value => Big(value).gt(0), because('validation.moreThan', { minimum: 0 })),
  method: z.enum(EXPENSE_METHODS).default('cash'),
  fromDrawer: optional(z.boolean()),
  shiftId: optional(id),
  note: optional(text(300)),
});

export const expenseSchema = payOutSchema.extend({ category: z.enum(EXPENSE_CATEGORIES) });

export const dayCloseSchema = tillQuerySchema.extend({
  id,
  countedCash: amount,
  expectedCash: seenAmount,
  note: optional(text(500)),
});
