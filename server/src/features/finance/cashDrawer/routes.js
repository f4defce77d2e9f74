import { openingFloatSchema, tillQuerySchema } from '@ambervial/domain/schemas/finance';
import { canRead, canWrite } from '../../../http/access.js';
import { readOpenTill, setOpeningFloat } from './openTill.js';
import { tillReply } from './replies.js';

export default [
  {
    call: 'GET /till',
    summary: 'A branch’s money since its last close, up to a date',
    access: canRead('finance'),
    query: tillQuerySchema,
    reply: tillReply,
    handle: ({ staff, query }) => readOpenTill(staff, query),
  },
  {
    call: 'PATCH /till',
    summary: 'Sets the opening float from today on, or from an earlier open day',
    access: canWrite('finance'),
    body: openingFloatSchema,
    reply: tillReply,
    handle: ({ staff, body }) => setOpeningFloat(staff, body),
  },
];
