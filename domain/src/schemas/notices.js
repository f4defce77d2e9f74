import { z } from 'zod';
import { flag, id, optional, pageQuery } from './fields.js';

export const noticeQuerySchema = pageQuery.extend({ open: optional(flag) });

export const stockAlertSchema = z.object({ branchId: id, productId: id });

export const stockAlertQuerySchema = pageQuery.extend(stockAlertSchema.partial().shape);
