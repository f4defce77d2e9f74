import { randomUUID } from 'node:crypto';
import { queryRow, sql } from '../../../src/db/query.js';
import { importForm } from '../../support/imports.js';
import { STOCK_KEEPERS } from '../who.js';

const FILE = 'name,price,rx\nZinc,1.80,no';

const onImport = request => ({
  allow: STOCK_KEEPERS,
  prepare: async ({ pharmacy: { tenant, branch, admin } }) =>
    request(
      await queryRow(sql`
      INSERT INTO product_imports (id, tenant_id, branch_id, membership_id, file_name, choices, status, created)
      VALUES (${randomUUID()}, ${tenant.id}, ${branch.id}, ${admin.membershipId}, 'products.csv', '{}', 'done', 1) RETURNING id`),
    ),
});

export default {
  'POST /product-imports/preview': {
    allow: STOCK_KEEPERS,
    prepare: () => ({ body: importForm(FILE) }),
  },
  'POST /product-imports': {
    allow: STOCK_KEEPERS,
    prepare: ({ pharmacy }) => ({ body: importForm(FILE, { branchId: pharmacy.branch.id }) }),
  },
  'GET /product-imports': onImport(({ id }) => ({ hides: id })),
  'GET /product-imports/:id': onImport(({ id }) => ({ path: `/product-imports/${id}` })),
  'POST /product-imports/:id/confirm': onImport(({ id }) => ({
    path: `/product-imports/${id}/confirm`,
  })),
  'POST /product-imports/:id/undo': onImport(({ id }) => ({ path: `/product-imports/${id}/undo` })),
  'GET /product-imports/:id/rows': onImport(({ id }) => ({ path: `/product-imports/${id}/rows` })),
  'GET /product-imports/:id/refusals': onImport(({ id }) => ({
    path: `/product-imports/${id}/refusals`,
  })),
};
