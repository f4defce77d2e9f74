import {
  bulkReadingsSchema,
  longTrendQuerySchema,
  newReadingSchema,
  readingChangesSchema,
  readingQuerySchema,
} from '@ambervial/domain/schemas/health';
import { signedIn } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { readingsCsv } from './readingsCsv.js';
import { readLongTrend } from './readLongTrend.js';
import { findMeasurement, listMeasurements, readTrends } from './readMeasurements.js';
import { longTrendReply, readingReply, syncReply, trendsReply } from './replies.js';
import {
  createMeasurement,
  deleteMeasurement,
  markViewed,
  updateMeasurement,
} from './saveMeasurement.js';
import { syncMeasurements } from './syncMeasurements.js';

export default [
  {
    call: 'GET /measurements',
    summary: 'The caller’s readings, newest first',
    access: signedIn,
    query: readingQuerySchema,
    reply: pageOf(readingReply),
    file: 'text/csv',
    handle: ({ person, query, ...reader }) =>
      query.format === 'csv'
        ? readingsCsv(
            page => listMeasurements(person, { ...query, ...page }),
            person.timeZone,
            reader,
          )
        : listMeasurements(person, query),
  },
  {
    call: 'GET /measurements/trends',
    summary: 'For each type, the last 90 days summed up by day, and the newest readings',
    access: signedIn,
    reply: trendsReply,
    handle: ({ person }) => readTrends(person),
  },
  {
    call: 'GET /measurements/long-trend',
    summary: 'One type’s chart and averages since a date, or since its first reading',
    access: signedIn,
    query: longTrendQuerySchema,
    reply: longTrendReply,
    handle: ({ person, query }) => readLongTrend(person, query),
  },
  {
    call: 'GET /measurements/:id',
    summary: 'One reading',
    access: signedIn,
    reply: readingReply,
    handle: ({ person, params }) => findMeasurement(person, params.id),
  },
  {
    call: 'POST /measurements',
    summary: 'Adds a reading',
    access: signedIn,
    creates: true,
    body: newReadingSchema,
    reply: readingReply,
    handle: ({ person, body }) => createMeasurement(person, body),
  },
  {
    call: 'POST /measurements/bulk',
    summary: 'Adds, updates and removes synced readings by their external ids',
    access: signedIn,
    body: bulkReadingsSchema,
    reply: syncReply,
    handle: ({ person, body, t }) => syncMeasurements(person, body, t),
  },
  {
    call: 'PATCH /measurements/:id',
    summary: 'Corrects a reading',
    access: signedIn,
    body: readingChangesSchema,
    reply: readingReply,
    handle: ({ person, params, body }) => updateMeasurement(person, params.id, body),
  },
  {
    call: 'POST /measurements/:id/view',
    summary: 'Notes that an out-of-range reading was seen, which takes its card off Today',
    access: signedIn,
    reply: readingReply,
    handle: ({ person, params }) => markViewed(person, params.id),
  },
  {
    call: 'DELETE /measurements/:id',
    summary:
      'Deletes a reading. No sync brings it back, though today’s total returns with a new figure',
    access: signedIn,
    reply: noContent,
    handle: ({ person, params }) => deleteMeasurement(person, params.id),
  },
];
