import { branchPageQuery, formatQuery } from '@ambervial/domain/schemas/fields';
import {
  dayCloseSchema,
  openingFloatSchema,
  periodSchema,
  tillQuerySchema,
} from '@ambervial/domain/schemas/finance';
import { canRead, canWrite } from '../../../http/access.js';
import { dayClosePdf } from './dayClosePdf.js';
import { closeDay, findDayClose, listDayCloses } from './dayCloses.js';
import { readOpenTill, setOpeningFloat } from './openTill.js';
import { summarisePeriod } from './takings.js';

export default [
  {
    call: 'GET /till',
    summary: 'A branch’s money since its last close, up to a date',
    access: canRead('finance'),
    query: tillQuerySchema,
    handle: ({ staff, query }) => readOpenTill(staff, query),
  },
  {
    call: 'PATCH /till',
    summary: 'Sets the opening float from today on, or from an earlier open day',
    access: canWrite('finance'),
    body: openingFloatSchema,
    handle: ({ staff, body }) => setOpeningFloat(staff, body),
  },
  {
    call: 'GET /takings',
    summary: 'A period’s sales, and its payments by method',
    access: canRead('finance'),
    query: periodSchema,
    handle: ({ staff, query }) => summarisePeriod(staff, query),
  },
  {
    call: 'GET /day-closes',
    summary: 'Past closes, the latest first',
    access: canRead('finance'),
    query: branchPageQuery,
    handle: ({ staff, query }) => listDayCloses(staff, query),
  },
  {
    call: 'GET /day-closes/:id',
    summary: 'One close, as JSON or as a PDF summary',
    access: canRead('finance'),
    query: formatQuery('pdf'),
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
    handle: ({ staff, body }) => closeDay(staff, body),
  },
];
