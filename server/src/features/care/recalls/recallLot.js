import { Conflict } from '@ambervial/domain/errors';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { UniqueConstraintError } from 'sequelize';
import { createOnce } from '../../../db/createOnce.js';
import { Recall } from '../../../db/models/index.js';
import { findOwnProduct } from '../../catalogue/products/findOwnProduct.js';
import { audit } from '../../identity/audit/audit.js';
import { quarantineLot } from './quarantine.js';
import { holdersOfLot } from './queries.js';
import { findRecall } from './readRecalls.js';
import { tellCustomers } from './tellCustomers.js';

// A unique index allows a lot one recall in force.
const saveRecall = (staff, recall) =>
  Recall.create({ ...recall, tenantId: staff.tenantId, membershipId: staff.id }).catch(error => {
    throw error instanceof UniqueConstraintError
      ? new Conflict('recalls.alreadyRecalled', { batchNo: recall.batchNo }, { field: 'batchNo' })
      : error;
  });

/** Recalls a lot at every branch, whichever ones the caller reaches. */
export const recallLot = async (staff, recall) => {
  const { id, productId, batchNo } = recall;
  const product = await findOwnProduct(staff, productId);

  return createOnce({
    id,
    sameAs: [staff.tenantId, recall],
    find: () => findRecall(staff, id),
    create: async () => {
      await saveRecall(staff, recall);
      // The locks come first, so that a sale under way is among those traced.
      await quarantineLot(staff, recall);
      await tellCustomers(recall, 'recall', await holdersOfLot(recall));
      await audit(staff, 'recall.started', recall, { name: productLabel(product), batchNo });
      return findRecall(staff, id);
    },
  });
};
