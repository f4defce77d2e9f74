import { z } from 'zod';
import { id, optional, pageQuery, text } from './fields.js';
import { batchNo } from './stock.js';

const reason = text(500);

export const lotQuerySchema = z.object({ productId: id, batchNo });

export const recallSchema = lotQuerySchema.extend({ id, reason });

export const liftSchema = z.object({ reason });

export const reachedSchema = z.object({ reached: z.boolean() });

export const recallQuerySchema = pageQuery.extend({ productId: optional(id) });
