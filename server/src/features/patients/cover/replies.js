import { z } from 'zod';
import { Cover } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const coverTerms = z.object({
  insurerName: z.string(),
  ...fieldsOf(Cover, 'memberNo endsOn percent copay'),
});

export const coverReply = z.object({
  cover: coverTerms
    .extend({ ...fieldsOf(Cover, 'insurerId version'), insurerArchived: z.boolean() })
    .meta({ id: 'Cover' })
    .nullable(),
});
