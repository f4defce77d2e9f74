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

export const periodSchema = branchChoice.extend(dateRange.shape);

export const periodPageSchema = periodSchema.extend(pageQuery.shape);

export const reportQuerySchema = periodPageSchema.extend(formatQuery('csv').shape);

export const tillQuerySchema = branchChoice.extend({ date: optional(plainDate) });

export const openingFloatSchema = tillQuerySchema.extend({ openingFloat: amount });

export const expenseSchema = tillQuerySchema.extend({
  id,
  category: z.enum(EXPENSE_CATEGORIES),
  amount: amount.refine(value => Big(value).gt(0), because('validation.moreThan', { minimum: 0 })),
  method: z.enum(EXPENSE_METHODS).default('cash'),
  fromDrawer: optional(z.boolean()),
  note: optional(text(300)),
});

export const dayCloseSchema = tillQuerySchema.extend({
  id,
  countedCash: amount,
  expectedCash: z
    .string()
    .regex(/^-?\d{1,20}(\.\d{1,4})?$/)
    .optional(),
  note: optional(text(500)),
});
