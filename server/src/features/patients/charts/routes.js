import { longTrendQuerySchema } from '@ambervial/domain/schemas/health';
import { canRead } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { medicineUseReply } from '../../health/medicines/replies.js';
import { readCounterChart } from './readCounterChart.js';
import { readOverview } from './readOverview.js';
import { readSharedMedicines, readSharedReadings } from './readShared.js';
import { chartReply, overviewReply, sharedReadingsReply } from './replies.js';

export default [
  {
    call: 'GET /patients/:id/charts',
    summary: 'What a patient shares with the caller, and the latest readings at the counter',
    access: canRead('followUp'),
    reply: overviewReply,
    handle: ({ staff, params }) => readOverview(staff, params.id),
  },
  {
    call: 'GET /patients/:id/counter-chart',
    summary: 'The chart of one type of reading taken at the counter, with the supplies',
    access: canRead('followUp'),
    query: longTrendQuerySchema,
    reply: chartReply,
    handle: call => readCounterChart(call, call.params.id, call.query),
  },
  {
    call: 'GET /patients/:id/shared-readings',
    summary: 'The chart of one type that the person shares, with the supplies. They see the look',
    access: canRead('followUp'),
    query: longTrendQuerySchema,
    reply: sharedReadingsReply,
    handle: call => readSharedReadings(call, call.params.id, call.query),
  },
  {
    call: 'GET /patients/:id/shared-medicines',
    summary: 'The medicine list that the person shares. They see the look',
    access: canRead('followUp'),
    reply: pageOf(medicineUseReply),
    handle: ({ staff, params }) => readSharedMedicines(staff, params.id),
  },
];
