import { statementQuerySchema } from '@ambervial/domain/schemas/balances';
import { branchPageQuery } from '@ambervial/domain/schemas/fields';
import {
  newSupplierSchema,
  supplierChangesSchema,
  supplierInvoiceQuerySchema,
  supplierQuerySchema,
  supplierSchema,
} from '@ambervial/domain/schemas/suppliers';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { statementReply } from '../../balances/statements/replies.js';
import { serveStatement } from '../../balances/statements/serveStatement.js';
import { listOpenInvoices } from './listOpenInvoices.js';
import { listSuppliedProducts } from './listSuppliedProducts.js';
import { findSupplier, listSuppliers, listSuppliersNamed, readSupplier } from './readSuppliers.js';
import { openInvoices, suppliedProduct, supplier } from './replies.js';
import { createSupplier, updateSupplier } from './saveSupplier.js';

export default [
  {
    call: 'GET /suppliers',
    summary: 'The pharmacy’s suppliers by name, with what each is owed',
    access: canRead('procurement'),
    query: supplierQuerySchema,
    reply: pageOf(supplier),
    handle: ({ staff, query }) => listSuppliers(staff, query),
  },
  {
    call: 'GET /suppliers/:id',
    summary: 'One supplier',
    access: canRead('procurement'),
    reply: supplier,
    handle: ({ staff, params }) => readSupplier(staff, params.id),
  },
  {
    call: 'GET /suppliers/:id/statement',
    summary: 'A supplier’s invoices, credit notes and payments, with the running balance',
    access: canRead('procurement'),
    query: statementQuerySchema,
    reply: statementReply,
    file: ['text/csv', 'application/pdf'],
    handle: async call => serveStatement(call, await findSupplier(call.staff, call.params.id)),
  },
  {
    call: 'GET /suppliers/:id/products',
    summary: 'What a supplier has delivered, by name, with its last cost',
    access: canRead('procurement'),
    query: branchPageQuery,
    reply: pageOf(suppliedProduct),
    handle: ({ staff, params, query }) => listSuppliedProducts(staff, params.id, query),
  },
  {
    call: 'GET /supplier-invoices',
    summary: 'Invoices that are not paid in full, by due date',
    access: canRead('procurement'),
    query: supplierInvoiceQuerySchema,
    reply: openInvoices,
    handle: ({ staff, query }) => listOpenInvoices(staff, query),
  },
  {
    call: 'GET /supplier-twins',
    summary: 'The suppliers that already have a name, however it is written',
    access: canRead('procurement'),
    query: supplierSchema.pick({ name: true }),
    reply: pageOf(supplier),
    handle: ({ staff, query }) => listSuppliersNamed(staff, query),
  },
  {
    call: 'POST /suppliers',
    summary: 'Adds a supplier',
    access: canWrite('procurement'),
    creates: true,
    body: newSupplierSchema,
    reply: supplier,
    handle: ({ staff, body }) => createSupplier(staff, body),
  },
  {
    call: 'PATCH /suppliers/:id',
    summary: 'Changes, archives or restores a supplier',
    access: canWrite('procurement'),
    body: supplierChangesSchema,
    reply: supplier,
    handle: ({ staff, params, body }) => updateSupplier(staff, params.id, body),
  },
];
