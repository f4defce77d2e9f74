import { z } from 'zod';
import { Write } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const outcomeReply = z.object({
  outcome: z.enum(['saved', 'not_saved', 'pending', 'unknown']),
  ...fieldsOf(Write, 'createdId'),
});
