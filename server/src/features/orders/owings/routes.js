import { branchOf } from '@ambervial/domain/branchReach';
import { branchChoice, branchPageQuery } from '@ambervial/domain/schemas/fields';
import { owingClosureSchema, owingSchema } from '@ambervial/domain/schemas/owings';
import { canRead, canWrite } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { closeOwing, reopenOwing } from './closeOwing.js';
import { oweItems } from './oweItems.js';
import { countOwings, pageOwings } from './queries.js';
import { newOwingsReply, owingCountsReply, owingReply } from './replies.js';

export default [
  {
    call: 'GET /owings',
    summary: 'What a branch owes to patients: what stock covers first, and then the oldest',
    access: canRead('patients'),
    query: branchPageQuery,
    reply: pageOf(owingReply),
    handle: ({ staff, query }) => pageOwings(branchOf(staff, query.branchId), query),
  },
  {
    call: 'GET /owing-counts',
    summary: 'How many owings a branch has, and how many of them its stock covers',
    access: canRead('patients'),
    query: branchChoice,
    reply: owingCountsReply,
    handle: ({ staff, query }) => countOwings(branchOf(staff, query.branchId)),
  },
  {
    call: 'POST /owings',
    summary:
      'Owes the next supply of items when none is in stock. A part supply needs no such call',
    access: canWrite('patients'),
    creates: true,
    body: owingSchema,
    reply: newOwingsReply,
    handle: ({ staff, body }) => oweItems(staff, body),
  },
  {
    call: 'POST /owings/:id/close',
    summary: 'Closes an owing that is no longer wanted. The repeats stay',
    access: canWrite('patients'),
    body: owingClosureSchema,
    reply: noContent,
    handle: ({ staff, params, body }) => closeOwing(staff, params.id, body),
  },
  {
    call: 'POST /owings/:id/reopen',
    summary: 'Owes again the rest of a supply that was closed by mistake',
    access: canWrite('patients'),
    reply: noContent,
    handle: ({ staff, params }) => reopenOwing(staff, params.id),
  },
];
