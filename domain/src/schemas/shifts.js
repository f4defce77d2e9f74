import { z } from 'zod';
import { CASH_DIRECTIONS, FLOAT_SOURCES, SHIFT_FIGURES } from '../finance/shifts.js';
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

const floatSource = z.enum(FLOAT_SOURCES);

export const shiftFormSchema = branchChoice.extend({ id, openingFloat: amount, floatSource });

export const shiftSchema = shiftFormSchema.extend({ floatSource: floatSource.default('drawer') });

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
  floatSource: optional(floatSource),
  reason: text(300),
});

export const drawerOpeningSchema = branchChoice.extend({ id, shiftId: optional(id) });

export const cashMoveSchema = z.object({
  id,
  shiftId: id,
  direction: z.enum(CASH_DIRECTIONS),
  amount: payOutSchema.shape.amount,
  reason: text(300),
});
