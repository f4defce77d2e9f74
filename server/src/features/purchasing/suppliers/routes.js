import { searchQuery } from '@ambervial/domain/schemas/fields';
import { newSupplierSchema, supplierSchema } from '@ambervial/domain/schemas/suppliers';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { findSupplier, listSuppliers, listSuppliersNamed } from './readSuppliers.js';
import { supplier } from './replies.js';
import { createSupplier, updateSupplier } from './saveSupplier.js';

export default [
  {
    call: 'GET /suppliers',
    summary: 'The pharmacy’s suppliers, by name',
    access: canRead('procurement'),
    query: searchQuery,
    reply: pageOf(supplier),
    handle: ({ staff, query }) => listSuppliers(staff, query),
  },
  {
    call: 'GET /suppliers/:id',
    summary: 'One supplier',
    access: canRead('procurement'),
    reply: supplier,
    handle: ({ staff, params }) => findSupplier(staff, params.id),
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
    summary: 'Changes a supplier',
    access: canWrite('procurement'),
    body: supplierSchema.partial(),
    reply: supplier,
    handle: ({ staff, params, body }) => updateSupplier(staff, params.id, body),
  },
];
