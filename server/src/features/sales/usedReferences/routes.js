import { referenceUsesQuerySchema } from '@ambervial/domain/schemas/till';
import { canRead } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { listReferenceUses } from './listReferenceUses.js';
import { referenceUseReply } from './replies.js';

export default [
  {
    call: 'GET /reference-uses',
    summary: 'The latest sales, at any branch, that were signed off with a prescription reference',
    access: canRead('pos'),
    query: referenceUsesQuerySchema,
    reply: pageOf(referenceUseReply),
    handle: ({ staff, query }) => listReferenceUses(staff, query.prescriptionRef),
  },
];
