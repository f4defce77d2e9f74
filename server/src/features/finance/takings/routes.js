import { periodSchema } from '@ambervial/domain/schemas/finance';
import { canRead } from '../../../http/access.js';
import { takingsReply } from './replies.js';
import { summarisePeriod } from './takings.js';

export default [
  {
    call: 'GET /takings',
    summary: 'A period’s sales, and its payments by method',
    access: canRead('finance'),
    query: periodSchema,
    reply: takingsReply,
    handle: ({ staff, query }) => summarisePeriod(staff, query),
  },
];
