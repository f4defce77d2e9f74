import { productLabel } from '@ambervial/domain/products/productLabel';
import Big from 'big.js';
import { Branch } from '../../../db/models/index.js';
import { queryRow, sql } from '../../../db/query.js';
import { publish } from '../../../realtime/publish.js';

// What the form and the import both do around a change of products.

/** Makes a tenant's product changes take turns until commit, so that a code found free stays free. Sales never wait for it. */
export const lockCatalogue = tenantId =>
  queryRow(
    sql`SELECT pg_advisory_xact_lock(hashtext('ambervial.catalogue'), hashtext(${tenantId}))`,
  );

/** The `{action, details}` that the audit log keeps of a change to a product. */
export const auditedChanges = (before, after) => {
  const name = productLabel(after);
  return [
    !Big(before.price).eq(after.price) && {
      action: 'product.repriced',
      details: { name, oldPrice: before.price, newPrice: after.price },
    },
    before.rxRequired !== after.rxRequired && {
      action: after.rxRequired ? 'product.rxRequired' : 'product.rxLifted',
      details: { name },
    },
    before.archived !== after.archived && {
      action: after.archived ? 'product.archived' : 'product.restored',
      details: { name },
    },
  ].filter(Boolean);
};

export const announceProducts = async tenantId => {
  for (const branch of await Branch.findAll({ attributes: ['id'], where: { tenantId } })) {
    await publish(
      { type: 'product.updated' },
      { branchId: branch.id, modules: ['pos', 'inventory'] },
    );
  }
};
