import { BOOKKEEPERS } from '../who.js';

const REPORTS = [
  'profit',
  'tax',
  'journal',
  'sales-by-line',
  'sales-by-payment',
  'sales-by-cashier',
];

export default Object.fromEntries(
  REPORTS.map(report => [
    `GET /reports/${report}`,
    {
      allow: BOOKKEEPERS,
      prepare: ({ pharmacy }) => ({ path: `/reports/${report}?branchId=${pharmacy.branch.id}` }),
    },
  ]),
);
