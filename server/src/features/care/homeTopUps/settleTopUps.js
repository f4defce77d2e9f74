import { isAdded } from '@ambervial/domain/refills/supplies';
import { HomeTopUp } from '../../../db/models/index.js';

/**
 * Runs in the transaction that adds a medicine. Its opening stock counts the top-up that it was made from, and any
 * other top-up of that product which still waits for an answer is offered for this medicine.
 */
export const settleTopUps = async ({ id, profileId, productId, stockCount }) => {
  if (!productId) {
    return;
  }
  const topUps = await HomeTopUp.findAll({
    where: { profileId, productId, becameMedicineId: null },
    order: [['at', 'DESC'], 'id'],
    lock: true,
  });
  const waiting = topUps.filter(topUp => !isAdded(topUp));
  const source = waiting.find(topUp => Number(topUp.units) === stockCount) ?? waiting[0];

  for (const topUp of waiting.filter(other => other !== source)) {
    await topUp.update({ medicineId: id });
  }
  await source?.update(
    stockCount > 0 ? { becameMedicineId: id } : { medicineId: id, dismissed: true },
  );
};
