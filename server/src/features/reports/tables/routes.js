import { reportQuerySchema } from '@ambervial/domain/schemas/finance';
import { canRead } from '../../../http/access.js';
import { serveReport } from '../../finance/periods/serveReport.js';
import { expiringReport } from './expiringReport.js';
import { expiringPage, salesPage, valuationPage } from './replies.js';
import { salesReport } from './salesReport.js';
import { valuationReport } from './valuationReport.js';

export default [
  {
    call: 'GET /reports/sales',
    summary: 'Each sale and refund of a period, with its tax and margin',
    access: canRead('salesReports'),
    query: reportQuerySchema,
    reply: salesPage,
    file: 'text/csv',
    handle: serveReport(salesReport),
  },
  {
    call: 'GET /reports/stock-valuation',
    summary: 'Each product’s stock and its cost at the end of the day `to`',
    access: canRead('stockReports'),
    query: reportQuerySchema,
    reply: valuationPage,
    file: 'text/csv',
    handle: serveReport(valuationReport),
  },
  {
    call: 'GET /reports/expiring-batches',
    summary: 'Batches in stock that expire in a period, with the value at risk',
    access: canRead('stockReports'),
    query: reportQuerySchema,
    reply: expiringPage,
    file: 'text/csv',
    handle: serveReport(expiringReport),
  },
];
