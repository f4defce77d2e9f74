import { branchChoice, branchPageQuery } from '@ambervial/domain/schemas/fields';
import { arrivalSchema, transferSchema } from '@ambervial/domain/schemas/transfers';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { pageWithFirst, queryWithFirst, withFirst } from '../../../http/withFirst.js';
import { cancelTransfer, receiveTransfer } from './closeTransfer.js';
import { findTransfer, listDestinations, listTransfers } from './readTransfers.js';
import { destinationReply, listedTransferReply, transferReply } from './replies.js';
import { sendTransfer } from './sendTransfer.js';

export default [
  {
    call: 'GET /transfers',
    summary: 'Transfers from and to a branch, newest first',
    access: canRead('inventory'),
    query: queryWithFirst(branchPageQuery),
    reply: pageWithFirst(listedTransferReply, transferReply),
    handle: async ({ staff, query }) =>
      withFirst(await listTransfers(staff, query), query, ({ id }) => findTransfer(staff, id)),
  },
  {
    call: 'GET /transfers/destinations',
    summary: 'The branches that stock can be sent to',
    access: canWrite('inventory'),
    query: branchChoice,
    reply: pageOf(destinationReply),
    handle: ({ staff, query }) => listDestinations(staff, query),
  },
  {
    call: 'GET /transfers/:id',
    summary: 'A transfer with its lots',
    access: canRead('inventory'),
    reply: transferReply,
    handle: ({ staff, params }) => findTransfer(staff, params.id),
  },
  {
    call: 'POST /transfers',
    summary: 'Sends stock to another branch',
    access: canWrite('inventory'),
    creates: true,
    body: transferSchema,
    reply: transferReply,
    handle: ({ staff, body }) => sendTransfer(staff, body),
  },
  {
    call: 'POST /transfers/:id/receive',
    summary: 'Books in what arrived, at the same lot, expiry and cost',
    access: canWrite('inventory'),
    body: arrivalSchema,
    reply: transferReply,
    handle: ({ staff, params, body }) => receiveTransfer(staff, params.id, body),
  },
  {
    call: 'POST /transfers/:id/cancel',
    summary: 'Puts the stock back at the branch that sent it',
    access: canWrite('inventory'),
    reply: transferReply,
    handle: ({ staff, params }) => cancelTransfer(staff, params.id),
  },
];
