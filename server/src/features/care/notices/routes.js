import { noticeQuerySchema } from '@ambervial/domain/schemas/notices';
import { signedIn } from '../../../http/access.js';
import { markRead } from './markRead.js';
import { listNotices } from './readNotices.js';

export default [
  {
    call: 'GET /notices',
    summary: 'The person’s recall and back-in-stock notices, newest first',
    access: signedIn,
    query: noticeQuerySchema,
    handle: ({ person, query, t }) => listNotices(person, query, t),
  },
  {
    call: 'POST /notices/:id/read',
    summary: 'Marks a notice as read',
    access: signedIn,
    handle: ({ person, params }) => markRead(person, params.id),
  },
  {
    call: 'POST /notices/:id/dismiss',
    summary: 'Takes a notice off Today',
    access: signedIn,
    handle: ({ person, params }) => markRead(person, params.id, { dismiss: true }),
  },
];
