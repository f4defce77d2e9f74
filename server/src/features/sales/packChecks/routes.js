import { branchOf } from '@ambervial/domain/branchReach';
import { packQuerySchema } from '@ambervial/domain/schemas/sales';
import { canRead } from '../../../http/access.js';
import { checkScan } from './checkPacks.js';
import { packReply } from './replies.js';

export default [
  {
    call: 'GET /pack-checks',
    summary: 'Gives a scanned pack’s lot and expiry, or refuses one that is expired or recalled',
    access: canRead('pos'),
    query: packQuerySchema,
    reply: packReply,
    handle: ({ staff, query }) => checkScan(branchOf(staff, query.branchId), query),
  },
];
