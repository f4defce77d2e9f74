import { branchOf } from '@ambervial/domain/branchReach';
import { branchChoice } from '@ambervial/domain/schemas/fields';
import { approvalCheckSchema } from '@ambervial/domain/schemas/sales';
import { canRead, canWrite } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { listApprovers } from './approvers.js';
import { checkApproval } from './checkApproval.js';
import { approverReply } from './replies.js';

export default [
  {
    call: 'GET /approvers',
    summary: 'The pharmacists and admins who can approve at a branch',
    access: canRead('pos'),
    query: branchChoice,
    reply: pageOf(approverReply),
    handle: ({ staff, query }) => listApprovers(branchOf(staff, query.branchId)),
  },
  {
    call: 'POST /approval-checks',
    summary:
      'Refuses an approver’s PIN if it is wrong or not enough, before the customer is asked to pay',
    access: canWrite('pos'),
    body: approvalCheckSchema,
    reply: noContent,
    handle: ({ staff, body }) => checkApproval(staff, body),
  },
];
