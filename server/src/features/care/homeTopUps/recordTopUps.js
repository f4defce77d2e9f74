import { isForSomeoneElse } from '@ambervial/domain/orders/recipient';
import { matchSupply } from '@ambervial/domain/refills/supplies';
import { isPackOfPens } from '@ambervial/domain/regimens/forms';
import { unitsOf } from '@ambervial/domain/stock/quantity';
import { HomeTopUp, Patient, Product } from '../../../db/models/index.js';
import { changeHomeStock } from '../../health/medicines/homeStock.js';
import { currentMedicines } from '../../health/medicines/readMedicines.js';

/** A product that was given no pack size has one of 1, so that says nothing of what a box holds. */
export const hasPackSize = ({ packSize, form }) => packSize > 1 && !isPackOfPens(form);

/** Saves a top-up for each line that has none, and gives the new ones. */
const recordOnce = async ({ id: orderId, profileId }, lines) => {
  const products = await Product.findAll({
    attributes: ['id', 'packSize', 'form'],
    where: { id: lines.map(line => line.productId) },
  });
  const topUps = lines.map(({ productId, orderedProductId, ...quantity }) => {
    // Today's size, since one that was corrected after the order is what the boxes really hold.
    const product = products.find(({ id }) => id === productId);
    return {
      profileId,
      orderId,
      orderedProductId,
      productId,
      units: unitsOf(quantity, product.packSize),
      hasPackSize: hasPackSize(product),
    };
  });
  const sent = await HomeTopUp.bulkCreate(topUps, { ignoreDuplicates: true, returning: false });
  return HomeTopUp.findAll({ where: { id: sent.map(({ id }) => id) } });
};

const isForCustomer = async ({ profileId, patientId, ...order }) =>
  profileId &&
  !isForSomeoneElse(order) &&
  (!patientId || Patient.count({ where: { id: patientId, profileId } }));

const drawsOnFile = (order, { orderedProductId }) =>
  order.lines.some(line => line.productId === orderedProductId && line.prescriptionItemId);

/**
 * Records what a completed order brought home, in its transaction, and adds it to each medicine that clearly matches.
 * What has a label is offered instead, by medicineOffers.
 */
export const recordTopUps = async (order, supplied) => {
  const lines = supplied.filter(line => !drawsOnFile(order, line));
  if (lines.length === 0 || !(await isForCustomer(order))) {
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
