import { branchEditSchema, newBranchSchema } from '@ambervial/domain/schemas/admin';
import { anyStaff, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { createBranch, findBranch, listBranches, updateBranch } from './branches.js';
import { branchReply } from './replies.js';

export default [
  {
    call: 'GET /branches',
    summary: 'The branches that the membership reaches',
    access: anyStaff,
    reply: pageOf(branchReply),
    handle: ({ staff }) => listBranches(staff),
  },
  {
    call: 'GET /branches/:id',
    summary: 'One branch',
    access: anyStaff,
    reply: branchReply,
    handle: ({ staff, params }) => findBranch(staff, params.id),
  },
  {
    call: 'POST /branches',
    summary: 'Adds a branch; for an admin of all branches',
    access: canWrite('admin'),
    creates: true,
    body: newBranchSchema,
    reply: branchReply,
    load: 'bulk',
    handle: ({ staff, body }) => createBranch(staff, body),
  },
  {
    call: 'PATCH /branches/:id',
    summary: 'Changes a branch or its geofence',
    access: canWrite('admin'),
    body: branchEditSchema.partial(),
    reply: branchReply,
    handle: ({ staff, params, body }) => updateBranch(staff, params.id, body),
  },
];
