import { salesReportRoute } from '../tables/reportRoute.js';
import { journalReport } from './journalReport.js';
import { profitReport } from './profitReport.js';
import { journalPage, profitPage } from './replies.js';

export default [
  {
    call: 'GET /reports/profit',
    summary: 'A period’s profit, after the cost of goods, write-offs and expenses',
    ...salesReportRoute(profitReport, profitPage),
  },
  {
    call: 'GET /reports/journal',
    summary: 'The lines of a period’s double-entry journal; `limit` counts whole entries',
    ...salesReportRoute(journalReport, journalPage),
  },
];
