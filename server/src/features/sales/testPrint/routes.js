import { testPrintQuery } from '@ambervial/domain/schemas/printing';
import { printJobReply } from '../../../documents/printJobs/printJob.js';
import { anyStaff } from '../../../http/access.js';
import { drawTestPrint } from './drawTestPrint.js';

export default [
  {
    call: 'GET /test-print-job',
    summary: 'A receipt or a label that shows whether a printer is set up right',
    access: anyStaff,
    query: testPrintQuery,
    reply: printJobReply,
    handle: ({ query, ...reader }) => drawTestPrint(reader, query),
  },
];
