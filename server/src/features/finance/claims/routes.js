import { cancellationSchema } from '@ambervial/domain/schemas/balances';
import {
  answersSchema,
  claimQuerySchema,
  claimSchema,
  claimsQuerySchema,
  unclaimedQuerySchema,
} from '@ambervial/domain/schemas/insurers';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { answerClaim, cancelClaim } from './answerClaim.js';
import { makeClaim, readUnclaimed } from './makeClaim.js';
import { listClaims } from './readClaims.js';
import { claimReply, listedClaim, unclaimedReply } from './replies.js';
import { serveClaim } from './serveClaim.js';

export default [
  {
    call: 'GET /unclaimed-sales',
    summary: 'What a claim to an insurer for a period would come to',
    access: canRead('finance'),
    query: unclaimedQuerySchema,
    reply: unclaimedReply,
    handle: ({ staff, query }) => readUnclaimed(staff, query),
  },
  {
    call: 'POST /claims',
    summary: 'Claims an insurer’s share of the period’s sales that are in no other claim',
    access: canWrite('finance'),
    creates: true,
    body: claimSchema,
    reply: claimReply,
    handle: ({ staff, body }) => makeClaim(staff, body),
  },
  {
    call: 'GET /claims',
    summary: 'Claims, the latest first',
    access: canRead('finance'),
    query: claimsQuerySchema,
    reply: pageOf(listedClaim),
    handle: ({ staff, query }) => listClaims(staff, query),
  },
  {
    call: 'GET /claims/:id',
    summary: 'A claim with its sales and their answers, or the file for the insurer',
    access: canRead('finance'),
    query: claimQuerySchema,
    reply: claimReply,
    file: ['text/csv', 'application/pdf'],
    handle: serveClaim,
  },
  {
    call: 'POST /claims/:id/answers',
    summary: 'Books, changes or takes back the answers for some of a claim’s sales',
    access: canWrite('finance'),
    creates: true,
    body: answersSchema,
    reply: claimReply,
    handle: ({ staff, params, body }) => answerClaim(staff, params.id, body),
  },
  {
    call: 'POST /claims/:id/cancel',
    summary: 'Undoes a claim and its answers, so that its sales can be claimed again',
    access: canWrite('finance'),
    body: cancellationSchema,
    reply: claimReply,
    handle: ({ staff, params, body }) => cancelClaim(staff, params.id, body),
  },
];
