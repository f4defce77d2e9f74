import { isAdded } from '@ambervial/domain/refills/supplies';
import { HomeTopUp } from '../../../db/models/index.js';

/**
 * Runs in the transaction that adds a medicine. Its opening stock counts the supply that it was made from, and any
 * other supply of that product which still waits for an answer is offered for this medicine.
 */
export const settleSupplies = async ({ id, profileId, productId, stockCount }) => {
  if (!productId) {
    return;
  }
  const supplies = await HomeTopUp.findAll({
    where: { profileId, productId, becameMedicineId: null },
    order: [['at', 'DESC'], 'id'],
    lock: true,
  });
  const waiting = supplies.filter(supply => !isAdded(supply));
  const source = waiting.find(supply => Number(supply.units) === stockCount) ?? waiting[0];

  for (const supply of waiting.filter(other => other !== source)) {
    await supply.update({ medicineId: id });
  }
  await source?.update(
    stockCount > 0 ? { becameMedicineId: id } : { medicineId: id, dismissed: true },
  );
};
