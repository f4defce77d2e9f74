import {
  bulkReadingsSchema,
  newReadingSchema,
  readingChangesSchema,
  readingQuerySchema,
} from '@ambervial/domain/schemas/health';
import { signedIn } from '../../../http/access.js';
import { findMeasurement, listMeasurements, readTrends } from './readMeasurements.js';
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
    handle: ({ person, query }) => listMeasurements(person, query),
  },
  {
    call: 'GET /measurements/trends',
    summary: 'For each type, the last 90 days summed up by day, and the newest readings',
    access: signedIn,
    handle: ({ person }) => readTrends(person),
  },
  {
    call: 'GET /measurements/:id',
    summary: 'One reading',
    access: signedIn,
    handle: ({ person, params }) => findMeasurement(person, params.id),
  },
  {
    call: 'POST /measurements',
    summary: 'Adds a reading',
    access: signedIn,
    creates: true,
    body: newReadingSchema,
    handle: ({ person, body }) => createMeasurement(person, body),
  },
  {
    call: 'POST /measurements/bulk',
    summary: 'Adds, updates and removes synced readings by their external ids',
    access: signedIn,
    body: bulkReadingsSchema,
    handle: ({ person, body, t }) => syncMeasurements(person, body, t),
  },
  {
    call: 'PATCH /measurements/:id',
    summary: 'Corrects a reading',
    access: signedIn,
    body: readingChangesSchema,
    handle: ({ person, params, body }) => updateMeasurement(person, params.id, body),
  },
  {
    call: 'POST /measurements/:id/view',
    summary: 'Notes that an out-of-range reading was seen, which takes its card off Today',
    access: signedIn,
    handle: ({ person, params }) => markViewed(person, params.id),
  },
  {
    call: 'DELETE /measurements/:id',
    summary:
      'Deletes a reading. No sync brings it back, though today’s total returns with a new figure',
    access: signedIn,
    handle: ({ person, params }) => deleteMeasurement(person, params.id),
  },
];
