import { passwordCheckSchema } from '@ambervial/domain/schemas/account';
import {
  branchSchema,
  newBranchSchema,
  newTenantSchema,
  tenantChangesSchema,
} from '@ambervial/domain/schemas/admin';
import { anyStaff, canWrite, signedIn } from '../../http/access.js';
import { createBranch, findBranch, listBranches, updateBranch } from './branches.js';
import { closeTenant } from './closeTenant.js';
import { createTenant } from './createTenant.js';
import { readTenant } from './readTenant.js';
import { updateTenant } from './updateTenant.js';

export default [
  {
    call: 'POST /tenants',
    summary: 'Creates a pharmacy with its first branch, and makes the caller its admin',
    access: signedIn,
    creates: true,
    body: newTenantSchema,
    handle: ({ person, body }) => createTenant(person, body),
  },
  {
    call: 'GET /tenant',
    summary: 'The pharmacy’s settings and its set-up checklist',
    access: anyStaff,
    handle: ({ staff }) => readTenant(staff),
  },
  {
    call: 'PATCH /tenant',
    summary: 'Changes the pharmacy’s settings; for an admin of all branches',
    access: canWrite('admin'),
    body: tenantChangesSchema,
    handle: ({ staff, body }) => updateTenant(staff, body),
  },
  {
    call: 'POST /tenant/closure',
    summary: 'Closes the pharmacy for good; for an admin of all branches',
    access: canWrite('admin'),
    body: passwordCheckSchema,
    handle: ({ person, staff, body }) => closeTenant(person, staff, body),
  },
  {
    call: 'GET /branches',
    summary: 'The branches that the membership reaches',
    access: anyStaff,
    handle: ({ staff }) => listBranches(staff),
  },
  {
    call: 'GET /branches/:id',
    summary: 'One branch',
    access: anyStaff,
    handle: ({ staff, params }) => findBranch(staff, params.id),
  },
  {
    call: 'POST /branches',
    summary: 'Adds a branch; for an admin of all branches',
    access: canWrite('admin'),
    creates: true,
    body: newBranchSchema,
    handle: ({ staff, body }) => createBranch(staff, body),
  },
  {
    call: 'PATCH /branches/:id',
    summary: 'Changes a branch or its geofence',
    access: canWrite('admin'),
    body: branchSchema.partial(),
    handle: ({ staff, params, body }) => updateBranch(staff, params.id, body),
  },
];
