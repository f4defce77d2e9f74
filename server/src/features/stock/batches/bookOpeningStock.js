import { branchOf } from '@ambervial/domain/branchReach';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { refuseLoose } from '@ambervial/domain/stock/adjustments';
import { quantityOf } from '@ambervial/domain/stock/quantity';
import { createOnce } from '../../../db/createOnce.js';
import { StockMove } from '../../../db/models/index.js';
import { findOwnProduct } from '../../catalogue/products/findOwnProduct.js';
import { audit } from '../../identity/audit/audit.js';
import { addStock } from '../ledger/ledger.js';
import { findBatch } from './readBatches.js';

/** Books in stock that no delivery brought. */
export const bookOpeningStock = async (staff, { id, branchId, ...lot }) => {
  const branch = branchOf(staff, branchId);
  const product = await findOwnProduct(staff, lot.productId);

  // The units may have joined an older batch, so the move says where they went.
  const find = async () => {
    const { batchId } = await StockMove.findOne({
      where: { branchId: branch.id, productId: product.id, refId: id },
    });
    return findBatch(staff, batchId);
  };

  return createOnce({
    id,
    sameAs: [branch.id, lot],
    find,
    create: async () => {
      refuseLoose(product, lot);
      const [{ batchId }] = await addStock(staff, branch, [{ ...lot, newBatchId: id }], {
        reason: 'receive',
        refId: id,
      });
      const batch = await findBatch(staff, batchId);
      await audit(staff, 'stockBatch.opened', batch, {
        name: productLabel(product),
        batchNo: batch.batchNo,
        ...quantityOf(lot),
      });
      return batch;
    },
  });
};
