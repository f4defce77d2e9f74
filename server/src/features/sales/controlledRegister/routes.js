import { branchOf } from '@ambervial/domain/branchReach';
import { branchChoice } from '@ambervial/domain/schemas/fields';
import {
  balanceCheckSchema,
  destructionSchema,
  entryCorrectionSchema,
  registerQuerySchema,
} from '@ambervial/domain/schemas/register';
import { wholeList } from '../../../db/wholeList.js';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { approverReply } from '../approvals/replies.js';
import { checkBalance } from './checkBalance.js';
import { correctEntry } from './correctEntry.js';
import { destroyUnits } from './destroyUnits.js';
import { readRegisters } from './queries.js';
import { entryReply, registerReply } from './replies.js';
import { serveRegister } from './serveRegister.js';
import { listWitnesses } from './witnesses.js';

export default [
  {
    call: 'GET /controlled-register',
    summary: 'A controlled product’s entries at a branch, oldest first, with the running balance',
    access: canRead('register'),
    query: registerQuerySchema,
    reply: pageOf(entryReply),
    file: ['text/csv', 'application/pdf'],
    handle: serveRegister,
  },
  {
    call: 'GET /controlled-register/products',
    summary: 'The products that have a register at a branch, each with its balance and last count',
    access: canRead('register'),
    query: branchChoice,
    reply: pageOf(registerReply),
    handle: async ({ staff, query }) =>
      wholeList(await readRegisters(branchOf(staff, query.branchId))),
  },
  {
    call: 'GET /controlled-register/witnesses',
    summary: 'The colleagues who can witness a destruction at a branch',
    access: canWrite('register'),
    query: branchChoice,
    reply: pageOf(approverReply),
    handle: ({ person, staff, query }) => listWitnesses(person, branchOf(staff, query.branchId)),
  },
  {
    call: 'POST /controlled-register/checks',
    summary: 'Enters a count. With putRight, its difference is booked as missing or found',
    access: canWrite('register'),
    creates: true,
    body: balanceCheckSchema,
    reply: entryReply,
    handle: ({ staff, body }) => checkBalance(staff, body),
  },
  {
    call: 'POST /controlled-register/destructions',
    summary: 'Writes off units that a colleague or a visitor saw destroyed',
    access: canWrite('register'),
    creates: true,
    body: destructionSchema,
    reply: entryReply,
    handle: ({ body, ...caller }) => destroyUnits(caller, body),
  },
  {
    call: 'POST /controlled-register/:id/corrections',
    summary: 'Adds an entry that corrects another. Units that were never supplied are refunded',
    access: canWrite('register'),
    creates: true,
    body: entryCorrectionSchema,
    reply: entryReply,
    handle: ({ staff, params, body }) => correctEntry(staff, params.id, body),
  },
];
