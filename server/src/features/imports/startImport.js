import { hash } from 'node:crypto';
import { cellText } from '@ambervial/domain/imports/cellText';
import { createOnce } from '../../db/createOnce.js';
import { queryRow, sql } from '../../db/query.js';
import { enqueue } from '../../jobs/queue.js';
import { catalogueFor } from '../products/catalogueFor.js';
import { findImport } from './readImports.js';

// How soon another server takes over from one that died. Two at once do no harm.
const TAKEOVER_SECONDS = 120;

export const startImport = async (staff, { id, branchId, ...choices }, file) => {
  const { branch } = await catalogueFor({ staff }, branchId);

  return createOnce({
    id,
    sameAs: [staff.tenantId, branch?.id, choices, hash('sha256', file.buffer)],
    find: () => findImport(staff, id),
    create: async () => {
      await queryRow(sql`
        INSERT INTO product_imports (id, tenant_id, branch_id, membership_id, file_name, content, choices)
        VALUES (${id}, ${staff.tenantId}, ${branch?.id}, ${staff.id}, ${cellText(file.originalname)}, ${file.buffer}, ${choices})`);
      await enqueue('import-products', { importId: id }, { expireInSeconds: TAKEOVER_SECONDS });
      return findImport(staff, id);
    },
  });
};
