import { pageQuery } from '@ambervial/domain/schemas/fields';
import {
  messageSchema,
  newThreadSchema,
  readMarkSchema,
  threadQuerySchema,
} from '@ambervial/domain/schemas/messaging';
import { canWrite, customerOr, signedIn } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { listColleagues } from './colleagues.js';
import { countUnread } from './countUnread.js';
import { listMessages, markRead, postMessage } from './messages.js';
import { openOrderThread, startStaffThread } from './openThread.js';
import { listContacts, openPatientThread } from './patientThreads.js';
import { findThread, listThreads } from './readThreads.js';
import { colleague, contact, message, thread, unreadCounts } from './replies.js';

const access = customerOr(canWrite('staffThreads', 'customerThreads'));

const openThread = caller => {
  const { body } = caller;
  if (body.orderId) {
    return openOrderThread(caller, body.orderId);
  }
  return body.patientId ? openPatientThread(caller, body) : startStaffThread(caller, body);
};

export default [
  {
    call: 'GET /threads',
    summary: 'The caller’s conversations, the latest first',
    access,
    query: threadQuerySchema,
    reply: pageOf(thread),
    handle: caller => listThreads(caller, caller.query),
  },
  {
    call: 'GET /threads/unread',
    summary: 'How many messages the caller has not read',
    access,
    reply: unreadCounts,
    handle: countUnread,
  },
  {
    call: 'GET /threads/:id',
    summary: 'One conversation',
    access,
    reply: thread,
    handle: caller => findThread(caller, caller.params.id),
  },
  {
    call: 'POST /threads',
    summary:
      'Opens the one conversation about an order, with a patient, or of colleagues on a subject',
    access,
    creates: true,
    body: newThreadSchema,
    reply: thread,
    handle: openThread,
  },
  {
    call: 'GET /threads/:id/messages',
    summary: 'A conversation’s messages, the latest first',
    access,
    query: pageQuery,
    reply: pageOf(message),
    handle: caller => listMessages(caller, caller.params.id, caller.query),
  },
  {
    call: 'POST /threads/:id/messages',
    summary: 'Posts a message',
    access,
    creates: true,
    body: messageSchema,
    reply: message,
    handle: caller => postMessage(caller, caller.params.id, caller.body),
  },
  {
    call: 'POST /threads/:id/read',
    summary: 'Marks messages as read, up to a number',
    access,
    body: readMarkSchema,
    reply: noContent,
    handle: caller => markRead(caller, caller.params.id, caller.body.number),
  },
  {
    call: 'GET /me/pharmacy-contacts',
    summary: 'The branches whose pharmacists the caller can write to, with any conversation so far',
    access: signedIn,
    reply: pageOf(contact),
    handle: ({ person }) => listContacts(person),
  },
  {
    call: 'GET /colleagues',
    summary: 'The other people who work at the pharmacy',
    access: canWrite('staffThreads'),
    reply: pageOf(colleague),
    handle: ({ staff }) => listColleagues(staff),
  },
];
