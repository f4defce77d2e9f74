import { branchChoice } from '@ambervial/domain/schemas/fields';
import { anyStaff } from '../../../http/access.js';
import { readOverview } from './readOverview.js';
import { overviewReply } from './replies.js';

export default [
  {
    call: 'GET /overview',
    summary: 'What needs this role’s attention, and the day’s figures for those who may see money',
    access: anyStaff,
    query: branchChoice,
    reply: overviewReply,
    handle: ({ staff, query }) => readOverview(staff, query),
  },
];
