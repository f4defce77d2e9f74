import { reportQuerySchema } from '@ambervial/domain/schemas/finance';
import { canRead } from '../../../http/access.js';
import { serveReport } from '../../finance/periods/serveReport.js';

const routeFor = module => (report, reply) => ({
  access: canRead(module),
  query: reportQuerySchema,
  reply,
  file: 'text/csv',
  load: 'report',
  handle: serveReport(report),
});

export const salesReportRoute = routeFor('salesReports');
export const stockReportRoute = routeFor('stockReports');
