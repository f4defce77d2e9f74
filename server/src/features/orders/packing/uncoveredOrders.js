import { unitsByProduct } from '@ambervial/domain/stock/allocate';
import { Reservation } from '../../../db/models/index.js';
import { readStock } from '../../stock/ledger/readStock.js';

const usableHeldUnits = ({ batches }) =>
  batches.reduce((sum, { heldQty, usableQty }) => sum + Math.min(heldQty, usableQty), 0);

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
  const reserved = unitsByProduct(reservations);
  const stock = await readStock(branch, [...reserved.keys()], { onHand: true });
  const isUncovered = ({ productId }) =>
    reserved.get(productId) > usableHeldUnits(stock.get(productId));
  return [...new Set(reservations.filter(isUncovered).map(({ orderId }) => orderId))];
};
