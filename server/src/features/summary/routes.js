import { summaryQuerySchema } from '@ambervial/domain/schemas/health';
import { signedIn } from '../../http/access.js';
import { readSummary } from './readSummary.js';
import { summaryPdf } from './summaryPdf.js';

export default [
  {
    call: 'GET /me/health-summary',
    summary:
      'The latest readings and program results; as a PDF, a period’s summary for a clinician',
    access: signedIn,
    query: summaryQuerySchema,
    handle: ({ person, query, ...reader }) =>
      query.format === 'pdf' ? summaryPdf(person, query, reader) : readSummary(person),
  },
];
