import { expenseSchema, reportQuerySchema } from '@ambervial/domain/schemas/finance';
import { canRead, canWrite } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { serveReport } from '../periods/serveReport.js';
import { addExpense, removeExpense } from './expenses.js';
import { expensesReport } from './readExpenses.js';
import { expenseReply, expensesReply } from './replies.js';

export default [
  {
    call: 'GET /expenses',
    summary: 'A period’s expenses, the latest first',
    access: canRead('finance'),
    query: reportQuerySchema,
    reply: expensesReply,
    file: 'text/csv',
    handle: serveReport(expensesReport),
  },
  {
    call: 'POST /expenses',
    summary: 'Records an expense, of today or an earlier day',
    access: canWrite('finance'),
    creates: true,
    body: expenseSchema,
    reply: expenseReply,
    handle: ({ staff, body }) => addExpense(staff, body),
  },
  {
    call: 'DELETE /expenses/:id',
    summary: 'Removes an expense that no close has counted yet',
    access: canWrite('finance'),
    reply: noContent,
    handle: ({ staff, params }) => removeExpense(staff, params.id),
  },
];
