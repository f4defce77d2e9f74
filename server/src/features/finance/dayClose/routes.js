import { branchPageQuery, formatQuery } from '@ambervial/domain/schemas/fields';
import { dayCloseSchema } from '@ambervial/domain/schemas/finance';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { dayClosePdf } from './dayClosePdf.js';
import { closeDay, findDayClose, listDayCloses } from './dayCloses.js';
import { dayCloseReply } from './replies.js';

export default [
  {
    call: 'GET /day-closes',
    summary: 'Past closes, the latest first',
    access: canRead('finance'),
    query: branchPageQuery,
    reply: pageOf(dayCloseReply),
    handle: ({ staff, query }) => listDayCloses(staff, query),
  },
  {
    call: 'GET /day-closes/:id',
    summary: 'One close, as JSON or as a PDF summary',
    access: canRead('finance'),
    query: formatQuery('pdf'),
    reply: dayCloseReply,
    file: 'application/pdf',
    handle: async ({ staff, params, query, ...reader }) => {
      const close = await findDayClose(staff, params.id);
      return query.format === 'pdf' ? dayClosePdf(staff, close, reader) : close;
    },
  },
  {
    call: 'POST /day-closes',
    summary: 'Closes a day, and any left open before it',
    access: canWrite('finance'),
    creates: true,
    body: dayCloseSchema,
    reply: dayCloseReply,
    handle: ({ staff, body }) => closeDay(staff, body),
  },
];
