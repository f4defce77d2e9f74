import { expiringReport } from './expiringReport.js';
import { expiringPage, salesPage, valuationPage } from './replies.js';
import { salesReportRoute, stockReportRoute } from './reportRoute.js';
import { salesReport } from './salesReport.js';
import { valuationReport } from './valuationReport.js';

export default [
  {
    call: 'GET /reports/sales',
    summary: 'Each sale and refund of a period, with its tax and margin',
    ...salesReportRoute(salesReport, salesPage),
  },
  {
    call: 'GET /reports/stock-valuation',
    summary: 'Each product’s stock and its cost at the end of the day `to`',
    ...stockReportRoute(valuationReport, valuationPage),
  },
  {
    call: 'GET /reports/expiring-batches',
    summary: 'Batches in stock that expire in a period, with the value at risk',
    ...stockReportRoute(expiringReport, expiringPage),
  },
];
