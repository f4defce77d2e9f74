import { noticeQuerySchema } from '@ambervial/domain/schemas/notices';
import { signedIn } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { markRead } from './markRead.js';
import { listNotices } from './readNotices.js';
import { notice } from './replies.js';

export default [
  {
    call: 'GET /notices',
    summary: 'The person’s recall and back-in-stock notices, newest first',
    access: signedIn,
    query: noticeQuerySchema,
    reply: pageOf(notice),
    handle: ({ person, query, t }) => listNotices(person, query, t),
  },
  {
    call: 'POST /notices/:id/read',
    summary: 'Marks a notice as read',
    access: signedIn,
    reply: noContent,
    handle: ({ person, params }) => markRead(person, params.id),
  },
  {
    call: 'POST /notices/:id/dismiss',
    summary: 'Takes a notice off Today',
    access: signedIn,
    reply: noContent,
    handle: ({ person, params }) => markRead(person, params.id, { dismiss: true }),
  },
];
