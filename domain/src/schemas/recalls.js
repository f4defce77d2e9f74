import { z } from 'zod';
import { id, text } from './fields.js';
import { batchNo } from './stock.js';

export const lotQuerySchema = z.object({ productId: id, batchNo });

export const recallSchema = lotQuerySchema.extend({ id, reason: text(500) });
