import { z } from 'zod';
import { Sale } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const referenceUseReply = z.object({
  ...fieldsOf(Sale, 'receiptNo at allReturned'),
  branchName: z.string(),
});
