import { pageQuery } from '@ambervial/domain/schemas/fields';
import {
  messageSchema,
  newThreadSchema,
  readMarkSchema,
  threadQuerySchema,
} from '@ambervial/domain/schemas/messaging';
import { canWrite, customerOr } from '../../../http/access.js';
import { listColleagues } from './colleagues.js';
import { listMessages, markRead, postMessage } from './messages.js';
import { openOrderThread, startStaffThread } from './openThread.js';
import { findThread, listThreads } from './readThreads.js';
import { countUnread } from './unread.js';

const access = customerOr(canWrite('staffThreads', 'customerThreads'));

export default [
  {
    call: 'GET /threads',
    summary: 'The caller’s conversations, the latest first',
    access,
    query: threadQuerySchema,
    handle: caller => listThreads(caller, caller.query),
  },
  {
    call: 'GET /threads/unread',
    summary: 'How many messages the caller has not read',
    access,
    handle: countUnread,
  },
  {
    call: 'GET /threads/:id',
    summary: 'One conversation',
    access,
    handle: caller => findThread(caller, caller.params.id),
  },
  {
    call: 'POST /threads',
    summary: 'Opens the one conversation about an order, or of some colleagues on a subject',
    access,
    creates: true,
    body: newThreadSchema,
    handle: caller =>
      caller.body.orderId
        ? openOrderThread(caller, caller.body.orderId)
        : startStaffThread(caller, caller.body),
  },
  {
    call: 'GET /threads/:id/messages',
    summary: 'A conversation’s messages, the latest first',
    access,
    query: pageQuery,
    handle: caller => listMessages(caller, caller.params.id, caller.query),
  },
  {
    call: 'POST /threads/:id/messages',
    summary: 'Posts a message',
    access,
    creates: true,
    body: messageSchema,
    handle: caller => postMessage(caller, caller.params.id, caller.body),
  },
  {
    call: 'POST /threads/:id/read',
    summary: 'Marks messages as read, up to a number',
    access,
    body: readMarkSchema,
    handle: caller => markRead(caller, caller.params.id, caller.body.number),
  },
  {
    call: 'GET /colleagues',
    summary: 'The other people who work at the pharmacy',
    access: canWrite('staffThreads'),
    handle: ({ staff }) => listColleagues(staff),
  },
];
