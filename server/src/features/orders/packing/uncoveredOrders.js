import { heldOf, usableOf } from '@ambervial/domain/stock/batchParts';
import {
  covers,
  isSameQuantity,
  quantitiesByProduct,
  sumQuantities,
} from '@ambervial/domain/stock/quantity';
import { Reservation } from '../../../db/models/index.js';
import { readStock } from '../../stock/ledger/readStock.js';

const isHeldAndUsable = (reserved, { batches }) =>
  isSameQuantity(reserved, sumQuantities(batches.map(heldOf))) &&
  batches.every(batch => covers(usableOf(batch), heldOf(batch), batch.packSize));

/** The orders, newest first, that reserve a product whose held lots are not all usable. */
export const uncoveredOrderIds = async (branch, productIds) => {
  const reservations = await Reservation.findAll({
    where: { branchId: branch.id, ...(productIds && { productId: productIds }) },
    include: { association: 'order', attributes: [] },
    order: [['order', 'number', 'DESC']],
    raw: true,
  });
  if (reservations.length === 0) {
    return [];
  }
  const reserved = quantitiesByProduct(reservations);
  const stock = await readStock(branch, [...reserved.keys()], { onHand: true });
  const isUncovered = ({ productId }) =>
    !isHeldAndUsable(reserved.get(productId), stock.get(productId));
  return [...new Set(reservations.filter(isUncovered).map(({ orderId }) => orderId))];
};
