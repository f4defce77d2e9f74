import { newTenantSchema, tenantChangesSchema } from '@ambervial/domain/schemas/admin';
import { anyStaff, canWrite, signedIn } from '../../../http/access.js';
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
];
