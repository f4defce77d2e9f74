import { z } from 'zod';
import { LABEL_SIZES } from '../labels/labelSizes.js';
import { branchChoice, id, optional } from './fields.js';
import { labelPrinterChoice } from './printing.js';

export const labelSizeSchema = z.object({ labelSize: z.enum(Object.keys(LABEL_SIZES)) });

export const labelsQuerySchema = labelPrinterChoice.extend({ productId: optional(id) });

export const owingSlipsQuerySchema = labelPrinterChoice.extend(branchChoice.shape);
