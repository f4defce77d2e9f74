import { statementQuerySchema } from '@ambervial/domain/schemas/balances';
import { debtorsQuerySchema } from '@ambervial/domain/schemas/credit';
import { canRead } from '../../../http/access.js';
import { queryWithFirst, withFirst } from '../../../http/withFirst.js';
import { statementReply } from '../../balances/statements/replies.js';
import { listDebtors } from './listDebtors.js';
import { readAccount, servePatientStatement } from './readAccount.js';
import { debtorsReply, patientAccountReply } from './replies.js';

export default [
  {
    call: 'GET /patient-accounts',
    summary: 'The patients with an open balance, the longest owed first, or any whom `q` finds',
    access: canRead('credit'),
    query: queryWithFirst(debtorsQuerySchema),
    reply: debtorsReply,
    handle: async ({ staff, query }) =>
      withFirst(await listDebtors(staff, query), query, ({ id }) => readAccount(staff, id)),
  },
  {
    call: 'GET /patient-accounts/:id',
    summary: 'A patient’s limit, balance and ageing, even once their record is erased',
    access: canRead('credit'),
    reply: patientAccountReply,
    handle: ({ staff, params }) => readAccount(staff, params.id),
  },
  {
    call: 'GET /patients/:id/statement',
    summary: 'A patient’s sales on account, refunds, payments and write-offs. It names no product',
    access: canRead('credit'),
    query: statementQuerySchema,
    reply: statementReply,
    file: ['text/csv', 'application/pdf'],
    handle: servePatientStatement,
  },
];
