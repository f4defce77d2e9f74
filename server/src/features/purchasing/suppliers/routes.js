import { searchQuery } from '@ambervial/domain/schemas/fields';
import { newSupplierSchema, supplierSchema } from '@ambervial/domain/schemas/suppliers';
import { canRead, canWrite } from '../../../http/access.js';
import { findSupplier, listSuppliers } from './readSuppliers.js';
import { createSupplier, updateSupplier } from './saveSupplier.js';

export default [
  {
    call: 'GET /suppliers',
    summary: 'The pharmacy’s suppliers, by name',
    access: canRead('procurement'),
    query: searchQuery,
    handle: ({ staff, query }) => listSuppliers(staff, query),
  },
  {
    call: 'GET /suppliers/:id',
    summary: 'One supplier',
    access: canRead('procurement'),
    handle: ({ staff, params }) => findSupplier(staff, params.id),
  },
  {
    call: 'POST /suppliers',
    summary: 'Adds a supplier',
    access: canWrite('procurement'),
    creates: true,
    body: newSupplierSchema,
    handle: ({ staff, body }) => createSupplier(staff, body),
  },
  {
    call: 'PATCH /suppliers/:id',
    summary: 'Changes a supplier',
    access: canWrite('procurement'),
    body: supplierSchema.partial(),
    handle: ({ staff, params, body }) => updateSupplier(staff, params.id, body),
  },
];
