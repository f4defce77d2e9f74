import { newTenantSchema } from '@ambervial/domain/schemas/admin';
import { signedIn } from '../../../http/access.js';
import { createTenant } from './createTenant.js';
import { newTenantReply } from './replies.js';

export default [
  {
    call: 'POST /tenants',
    summary: 'Creates a pharmacy with its first branch, and makes the caller its admin',
    access: signedIn,
    creates: true,
    body: newTenantSchema,
    reply: newTenantReply,
    handle: ({ person, body }) => createTenant(person, body),
  },
];
