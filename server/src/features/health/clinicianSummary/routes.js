import { summaryQuerySchema } from '@ambervial/domain/schemas/health';
import { signedIn } from '../../../http/access.js';
import { readUrgent } from '../readings/readUrgent.js';
import { readSummary } from './readSummary.js';
import { healthSummaryReply } from './replies.js';
import { summaryPdf } from './summaryPdf.js';

const summaryForApp = async person => {
  const [summary, urgentReadings] = await Promise.all([
    readSummary(person),
    readUrgent(person, Date.now()),
  ]);
  return { ...summary, urgentReadings, urgentReading: urgentReadings[0] ?? null };
};

export default [
  {
    call: 'GET /me/health-summary',
    summary:
      'The latest readings and program results; as a PDF, a period’s summary for a clinician',
    access: signedIn,
    query: summaryQuerySchema,
    reply: healthSummaryReply,
    file: 'application/pdf',
    handle: ({ person, query, ...reader }) =>
      query.format === 'pdf' ? summaryPdf(person, query, reader) : summaryForApp(person),
  },
];
