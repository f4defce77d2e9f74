import { matchSupply } from '@ambervial/domain/refills/supplies';
import { isPackOfPens } from '@ambervial/domain/regimens/forms';
import { unitsOf } from '@ambervial/domain/stock/quantity';
import { HomeTopUp, Product } from '../../../db/models/index.js';
import { changeHomeStock } from '../../health/medicines/homeStock.js';
import { currentMedicines } from '../../health/medicines/readMedicines.js';

/** Saves a top-up for each line that has none, and gives the new ones. */
const recordOnce = async ({ id: orderId, profileId }, lines) => {
  const products = await Product.findAll({
    attributes: ['id', 'packSize', 'form'],
    where: { id: lines.map(line => line.productId) },
  });
  const topUps = lines.map(({ productId, orderedProductId, ...quantity }) => {
    // Today's size, since one that was corrected after the order is what the boxes really hold.
    const { packSize, form } = products.find(product => product.id === productId);
    // A product that was given no pack size has one of 1, so that says nothing of what a box holds.
    const hasPackSize = packSize > 1 && !isPackOfPens(form);
    return {
      profileId,
      orderId,
      orderedProductId,
      productId,
      units: unitsOf(quantity, packSize),
      hasPackSize,
    };
  });
  const sent = await HomeTopUp.bulkCreate(topUps, { ignoreDuplicates: true, returning: false });
  return HomeTopUp.findAll({ where: { id: sent.map(({ id }) => id) } });
};

/** Records what a completed order brought home, in its transaction, and adds it to each medicine that clearly matches. */
export const recordTopUps = async (order, lines) => {
  if (!order.profileId) {
    return;
  }
  const medicines = await currentMedicines(order.profileId);
  const matches = (await recordOnce(order, lines))
    .map(topUp => ({ topUp, ...matchSupply(topUp, medicines) }))
    .filter(match => match.medicine)
    // Medicines are always locked in the order of their ids.
    .sort((one, other) => one.medicine.id.localeCompare(other.medicine.id));

  for (const { topUp, medicine, isCertain } of matches) {
    const addedUnits = isCertain ? await changeHomeStock(medicine.id, topUp.units) : null;
    await topUp.update({ medicineId: medicine.id, addedUnits });
  }
};
