import { coverSchema } from '@ambervial/domain/schemas/insurers';
import { canRead, canWrite } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { readCover, removeCover, setCover } from './cover.js';
import { coverReply } from './replies.js';

export default [
  {
    call: 'GET /patients/:id/cover',
    summary: 'A patient’s insurance, or null',
    access: canRead('credit'),
    reply: coverReply,
    handle: ({ staff, params }) => readCover(staff, params.id),
  },
  {
    call: 'PUT /patients/:id/cover',
    summary: 'Sets a patient’s insurance, with a percent or a fixed co-pay',
    access: canWrite('credit'),
    body: coverSchema,
    reply: coverReply,
    handle: ({ staff, params, body }) => setCover(staff, params.id, body),
  },
  {
    call: 'DELETE /patients/:id/cover',
    summary: 'Removes a patient’s insurance',
    access: canWrite('credit'),
    reply: noContent,
    handle: ({ staff, params }) => removeCover(staff, params.id),
  },
];
