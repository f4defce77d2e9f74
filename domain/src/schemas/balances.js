import { z } from 'zod';
import { branchPageQuery, dateRange, optional, text } from './fields.js';

export const statementQuerySchema = branchPageQuery.extend({
  ...dateRange.shape,
  format: z.enum(['json', 'csv', 'pdf']).default('json'),
});

export const cancellationSchema = z.object({ reason: text(300) });

export const paymentCancellationSchema = cancellationSchema.extend({
  toDrawer: optional(z.boolean()),
});
