import { salesReportRoute } from '../tables/reportRoute.js';
import { taxPage } from './replies.js';
import { taxReport } from './taxReport.js';

export default [
  {
    call: 'GET /reports/tax',
    summary: 'A period’s tax at each rate, on sales and on purchases',
    ...salesReportRoute(taxReport, taxPage),
  },
];
