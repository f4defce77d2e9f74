import { statementQuerySchema } from '@ambervial/domain/schemas/balances';
import {
  insurerChangesSchema,
  insurerQuerySchema,
  newInsurerSchema,
} from '@ambervial/domain/schemas/insurers';
import { canRead, canWrite } from '../../../http/access.js';
import { statementReply } from '../statements/replies.js';
import { serveStatement } from '../statements/serveStatement.js';
import { findInsurer, listInsurers, readInsurer } from './readInsurers.js';
import { insurerList, insurerReply } from './replies.js';
import { createInsurer, updateInsurer } from './saveInsurer.js';

export default [
  {
    call: 'GET /insurers',
    summary: 'The pharmacy’s insurers by name, and for Finance what each owes',
    access: canRead('credit'),
    query: insurerQuerySchema,
    reply: insurerList,
    handle: ({ staff, query }) => listInsurers(staff, query),
  },
  {
    call: 'GET /insurers/:id',
    summary: 'One insurer, with its balance by age and by how far it has been claimed',
    access: canRead('finance'),
    reply: insurerReply,
    handle: ({ staff, params }) => readInsurer(staff, params.id),
  },
  {
    call: 'GET /insurers/:id/statement',
    summary: 'An insurer’s sales, refunds, payments and unpaid rests, with the running balance',
    access: canRead('finance'),
    query: statementQuerySchema,
    reply: statementReply,
    file: ['text/csv', 'application/pdf'],
    handle: async call => serveStatement(call, await findInsurer(call.staff, call.params.id)),
  },
  {
    call: 'POST /insurers',
    summary: 'Adds an insurer',
    access: canWrite('credit'),
    creates: true,
    body: newInsurerSchema,
    reply: insurerReply,
    handle: ({ staff, body }) => createInsurer(staff, body),
  },
  {
    call: 'PATCH /insurers/:id',
    summary: 'Changes, archives or restores an insurer',
    access: canWrite('finance'),
    body: insurerChangesSchema,
    reply: insurerReply,
    handle: ({ staff, params, body }) => updateInsurer(staff, params.id, body),
  },
];
