import { branchOf } from '@ambervial/domain/branchReach';
import { DeliveryLine, StockBatch } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';

/** A branch's batches, each with the `delivery` that first brought its goods, if any, and the `taxRate` charged. */
export const findBatchesAsBought = async (branch, where) => {
  const batches = await StockBatch.findAll({
    where: { ...where, branchId: branch.id },
    include: { association: 'supplier', attributes: ['name'] },
    order: ['expiry', 'receivedAt', 'id'],
  });
  const lines = await DeliveryLine.findAll({
    where: { batchId: batches.map(batch => batch.originId) },
    include: 'delivery',
    order: [['delivery', 'at', 'DESC']],
  });
  return batches.map(batch => {
    const line = lines.find(({ batchId }) => batchId === batch.originId);
    return {
      ...batch.get(),
      supplierName: batch.supplier?.name ?? null,
      delivery: line?.delivery,
      invoiceNo: line?.delivery.invoiceNo ?? null,
      taxRate: line?.taxRate ?? '0',
    };
  });
};

export const listReturnableBatches = async (staff, { branchId, productId }) =>
  wholeList(await findBatchesAsBought(branchOf(staff, branchId), { productId, hasUnits: true }));
