import { cancellationSchema } from '@ambervial/domain/schemas/balances';
import { formatQuery } from '@ambervial/domain/schemas/fields';
import { returnableQuerySchema, supplierReturnSchema } from '@ambervial/domain/schemas/suppliers';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { cancelReturn } from './cancelReturn.js';
import { findReturn } from './findReturn.js';
import { returnableBatch, supplierReturn } from './replies.js';
import { listReturnableBatches } from './returnableBatches.js';
import { returnGoods } from './returnGoods.js';
import { returnPdf } from './returnPdf.js';

export default [
  {
    call: 'GET /returnable-batches',
    summary: 'A product’s batches on hand, with the invoice and tax rate that each came on',
    access: canWrite('procurement'),
    query: returnableQuerySchema,
    reply: pageOf(returnableBatch),
    handle: ({ staff, query }) => listReturnableBatches(staff, query),
  },
  {
    call: 'POST /supplier-returns',
    summary: 'Sends stock back to a supplier, for a credit note',
    access: canWrite('procurement'),
    creates: true,
    body: supplierReturnSchema,
    reply: supplierReturn,
    handle: ({ staff, body }) => returnGoods(staff, body),
  },
  {
    call: 'GET /supplier-returns/:id',
    summary: 'One return, as JSON or as a PDF to go with the goods',
    access: canRead('procurement'),
    query: formatQuery('pdf'),
    reply: supplierReturn,
    file: 'application/pdf',
    handle: async ({ staff, params, query, ...reader }) => {
      const sent = await findReturn(staff, params.id);
      return query.format === 'pdf' ? returnPdf(staff, sent, reader) : sent;
    },
  },
  {
    call: 'POST /supplier-returns/:id/cancel',
    summary: 'Undoes a mistaken return, with a reason',
    access: canWrite('procurement'),
    body: cancellationSchema,
    reply: supplierReturn,
    handle: ({ staff, params, body }) => cancelReturn(staff, params.id, body),
  },
];
