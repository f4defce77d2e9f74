import { branchChoice, branchPageQuery, id, pageQuery } from '@ambervial/domain/schemas/fields';
import { outcomeSchema } from '@ambervial/domain/schemas/followUps';
import { canRead, canWrite } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { listFollowUps } from './listFollowUps.js';
import { listOutcomes, recordOutcome, undoOutcome } from './outcomes.js';
import { readDaysCovered } from './readSupplied.js';
import { daysCoveredReply, followUpReply, outcomeReply } from './replies.js';

export default [
  {
    call: 'GET /follow-ups',
    summary: 'The patients who need a call, the most pressing first',
    access: canRead('followUp'),
    query: branchPageQuery,
    reply: pageOf(followUpReply),
    handle: ({ staff, query }) => listFollowUps(staff, query),
  },
  {
    call: 'GET /patients/:id/follow-up-outcomes',
    summary: 'How the calls to a patient ended, newest first',
    access: canRead('followUp'),
    query: pageQuery,
    reply: pageOf(outcomeReply),
    handle: ({ staff, params, query }) => listOutcomes(staff, params.id, query),
  },
  {
    call: 'POST /patients/:id/follow-up-outcomes',
    summary: 'Records how a call ended, which hides its reasons for 7 or 30 days',
    access: canWrite('followUp'),
    creates: true,
    body: outcomeSchema.extend({ id, ...branchChoice.shape }),
    reply: outcomeReply,
    handle: ({ staff, params, body }) => recordOutcome(staff, params.id, body),
  },
  {
    call: 'DELETE /follow-up-outcomes/:id',
    summary: 'Undoes an outcome, which brings its reasons back',
    access: canWrite('followUp'),
    reply: noContent,
    handle: ({ staff, params }) => undoOutcome(staff, params.id),
  },
  {
    call: 'GET /patients/:id/days-covered',
    summary: 'For each long-term medicine, the days of the last year that supplies covered',
    access: canRead('patients'),
    reply: pageOf(daysCoveredReply),
    handle: ({ staff, params }) => readDaysCovered(staff, params.id),
  },
];
