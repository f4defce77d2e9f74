import { z } from 'zod';
import { LABEL_SIZES } from '../labels/labelSizes.js';
import { id, optional } from './fields.js';

export const labelSizeSchema = z.object({ labelSize: z.enum(Object.keys(LABEL_SIZES)) });

export const labelsQuerySchema = z.object({ productId: optional(id) });
