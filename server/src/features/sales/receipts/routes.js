import { formatQuery } from '@ambervial/domain/schemas/fields';
import { receiptPrinterChoice } from '@ambervial/domain/schemas/printing';
import { salesQuerySchema } from '@ambervial/domain/schemas/sales';
import { printJobReply } from '../../../documents/printJobs/printJob.js';
import { canRead } from '../../../http/access.js';
import { pageWithFirst, queryWithFirst, withFirst } from '../../../http/withFirst.js';
import { withDebt } from '../debts/withDebt.js';
import { findSale } from './findSale.js';
import { listSales } from './listSales.js';
import { receiptPdf } from './receiptPdf.js';
import { listedSale, saleReply } from './replies.js';

export default [
  {
    call: 'GET /sales',
    summary: 'Sales, newest first',
    access: canRead('pos', 'finance'),
    query: queryWithFirst(salesQuerySchema),
    reply: pageWithFirst(listedSale, saleReply),
    handle: async ({ staff, query }) =>
      withFirst(await listSales(staff, query), query, async ({ id }) =>
        withDebt(await findSale(staff, id), staff.tenant.currency),
      ),
  },
  {
    call: 'GET /sales/:id',
    summary: 'A sale with its items, batches, payments and refunds, or its receipt as a PDF',
    access: canRead('pos', 'finance'),
    query: formatQuery('pdf'),
    reply: saleReply,
    file: 'application/pdf',
    handle: async ({ staff, params, query, ...reader }) => {
      const sale = await findSale(staff, params.id);
      return query.format === 'pdf'
        ? receiptPdf(staff, sale, reader)
        : withDebt(sale, staff.tenant.currency);
    },
  },
  {
    call: 'GET /sales/:id/print-job',
    summary: 'A sale’s receipt, drawn for a receipt printer',
    access: canRead('pos', 'finance'),
    query: receiptPrinterChoice,
    reply: printJobReply,
    handle: async ({ staff, params, query, ...reader }) =>
      receiptPdf(staff, await findSale(staff, params.id), { ...reader, ...query }),
  },
];
