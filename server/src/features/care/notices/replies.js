import { z } from 'zod';
import { Branch, Notice, Recall } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const notice = z
  .object({
    ...fieldsOf(Notice, 'id profileId kind at readAt dismissedAt productId recallId branchId'),
    title: z.string(),
    message: z.string(),
    productName: z.string(),
    batchNo: z.string().nullable(),
    reason: z.string().nullable(),
    ...fieldsOf(Recall, 'liftedAt liftReason'),
    pharmacyName: z.string(),
    branchName: z.string(),
    ...fieldsOf(Branch, 'address phone hours'),
  })
  .meta({ id: 'Notice' });
