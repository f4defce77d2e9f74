import { passwordCheckSchema } from '@ambervial/domain/schemas/account';
import { canWrite } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { eraseWalkIn, exportRecord } from './patientRequests.js';

export default [
  {
    call: 'GET /patients/:id/data',
    summary: 'All that the pharmacy holds on a patient, as a JSON file',
    access: canWrite('admin'),
    reply: noContent,
    file: 'application/json',
    load: 'report',
    handle: ({ staff, params }) => exportRecord(staff, params.id),
  },
  {
    call: 'POST /patients/:id/erasure',
    summary: 'Erases a record that no account is linked to. Its sales stay, without a name',
    access: canWrite('admin'),
    body: passwordCheckSchema,
    reply: noContent,
    load: 'bulk',
    handle: call => eraseWalkIn(call, call.params.id, call.body),
  },
];
