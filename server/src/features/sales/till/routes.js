import { branchOf } from '@ambervial/domain/branchReach';
import { formatQuery } from '@ambervial/domain/schemas/fields';
import { packQuerySchema, saleSchema, salesQuerySchema } from '@ambervial/domain/schemas/sales';
import { canRead, canWrite } from '../../../http/access.js';
import { checkScan } from './checkPacks.js';
import { makeSale } from './makeSale.js';
import { findSale, listSales } from './readSales.js';
import { receiptPdf } from './receiptPdf.js';

export default [
  {
    call: 'POST /sales',
    summary: 'Sells a cart, or hands over a ready order',
    access: canWrite('pos'),
    creates: true,
    body: saleSchema,
    handle: ({ staff, body }) => makeSale(staff, body),
  },
  {
    call: 'GET /sales',
    summary: 'Sales, newest first',
    access: canRead('pos', 'finance'),
    query: salesQuerySchema,
    handle: ({ staff, query }) => listSales(staff, query),
  },
  {
    call: 'GET /sales/:id',
    summary: 'A sale with its items, batches, payments and refunds, or its receipt as a PDF',
    access: canRead('pos', 'finance'),
    query: formatQuery('pdf'),
    handle: async ({ staff, params, query, ...reader }) => {
      const sale = await findSale(staff, params.id);
      return query.format === 'pdf' ? receiptPdf(staff, sale, reader) : sale;
    },
  },
  {
    call: 'GET /pack-checks',
    summary: 'Gives a scanned pack’s lot and expiry, or refuses one that is expired or recalled',
    access: canRead('pos'),
    query: packQuerySchema,
    handle: ({ staff, query }) => checkScan(branchOf(staff, query.branchId), query),
  },
];
