import { z } from 'zod';
import { Membership } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const approverReply = z.object({
  ...fieldsOf(Membership, 'id role'),
  name: z.string(),
  hasPin: z.boolean(),
});
