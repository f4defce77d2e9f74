import { z } from 'zod';
import { CASH_DIRECTIONS, SHIFT_FIGURES } from '../finance/shifts.js';
import {
  amount,
  branchChoice,
  branchPageQuery,
  id,
  optional,
  plainDate,
  text,
  wholeNumber,
} from './fields.js';
import { payOutSchema } from './finance.js';

export const shiftsQuerySchema = branchPageQuery.extend({ paidOn: optional(plainDate) });

export const shiftSchema = branchChoice.extend({ id, openingFloat: amount });

export const shiftCountSchema = z.object({
  id,
  countedCash: amount,
  flowCount: optional(wholeNumber(0, 1e9)),
  note: optional(text(500)),
});

export const shiftCorrectionSchema = z.object({
  id,
  figure: z.enum(SHIFT_FIGURES),
  amount,
  reason: text(300),
});

export const cashMoveSchema = z.object({
  id,
  shiftId: id,
  direction: z.enum(CASH_DIRECTIONS),
  amount: payOutSchema.shape.amount,
  reason: text(300),
});
