import { salesReportRoute } from '../tables/reportRoute.js';
import { cashiersPage, linesPage, paymentsPage } from './replies.js';
import { salesByCashier, salesByLine, salesByPayment } from './salesBreakdowns.js';

export default [
  {
    call: 'GET /reports/sales-by-line',
    summary: 'Each line that a period sold or refunded; `limit` counts whole receipts',
    ...salesReportRoute(salesByLine, linesPage),
  },
  {
    call: 'GET /reports/sales-by-payment',
    summary: 'Each payment of a period’s sales and refunds; `limit` counts whole receipts',
    ...salesReportRoute(salesByPayment, paymentsPage),
  },
  {
    call: 'GET /reports/sales-by-cashier',
    summary: 'What each cashier sold, discounted and refunded in a period',
    ...salesReportRoute(salesByCashier, cashiersPage),
  },
];
