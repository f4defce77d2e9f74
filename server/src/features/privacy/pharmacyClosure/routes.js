import { passwordCheckSchema } from '@ambervial/domain/schemas/account';
import { canWrite } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { closeTenant } from './closeTenant.js';

export default [
  {
    call: 'POST /tenant/closure',
    summary: 'Closes the pharmacy for good; for an admin of all branches',
    access: canWrite('admin'),
    body: passwordCheckSchema,
    reply: noContent,
    load: 'bulk',
    handle: ({ person, staff, body }) => closeTenant(person, staff, body),
  },
];
