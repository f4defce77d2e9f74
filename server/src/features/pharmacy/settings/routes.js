import { tenantChangesSchema } from '@ambervial/domain/schemas/admin';
import { anyStaff, canWrite } from '../../../http/access.js';
import { readTenant } from './readTenant.js';
import { settingsReply } from './replies.js';
import { updateTenant } from './updateTenant.js';

export default [
  {
    call: 'GET /tenant',
    summary: 'The pharmacy’s settings and its set-up checklist',
    access: anyStaff,
    reply: settingsReply,
    handle: ({ staff }) => readTenant(staff),
  },
  {
    call: 'PATCH /tenant',
    summary: 'Changes the pharmacy’s settings; for an admin of all branches',
    access: canWrite('admin'),
    body: tenantChangesSchema,
    reply: settingsReply,
    handle: ({ staff, body }) => updateTenant(staff, body),
  },
];
