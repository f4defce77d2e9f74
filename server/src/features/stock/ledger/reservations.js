import { shareBatches, withShare } from '@ambervial/domain/orders/heldLots';
import { isService } from '@ambervial/domain/products/kinds';
import { isNothing, quantitiesByProduct, sumQuantities } from '@ambervial/domain/stock/quantity';
import { insertTogether } from '../../../db/insertTogether.js';
import { HeldLot, Reservation } from '../../../db/models/index.js';
import { lockStock } from './lockStock.js';

// A reservation is the quantity that a customer was promised, and its held lots are the packs that supply it.
// When one of those is lost, the reservation keeps its replacement from being sold.

export const heldLotsOf = orderId => HeldLot.findAll({ where: { orderId }, raw: true });

export const releaseStock = async orderId => {
  await Reservation.destroy({ where: { orderId } });
  await HeldLot.destroy({ where: { orderId } });
};

/** The `lots` that an order holds, and the products' reservations as `claims`: oldest order first, each with its `lots`. */
const readClaims = async (branch, productIds, ownId) => {
  const reservations = await Reservation.findAll({
    where: { branchId: branch.id, productId: productIds },
    include: { association: 'order', attributes: [] },
    order: [['order', 'number']],
    raw: true,
  });
  const held = await heldLotsOf([ownId, ...reservations.map(({ orderId }) => orderId)]);
  const lotsOf = orderId => held.filter(lot => lot.orderId === orderId);
  return {
    lots: lotsOf(ownId),
    claims: reservations.map(claim => ({ ...claim, lots: lotsOf(claim.orderId) })),
  };
};

/** An order that has not reserved the product before comes after all that have. */
const shareFor = (own, batches, claims) => {
  const queue = new Map(claims.map(claim => [claim.orderId, claim])).set(own.orderId, own);
  return shareBatches(batches, [...queue.values()])[[...queue.keys()].indexOf(own.orderId)];
};

/** Reserves as much of an order's lines as it can have, keeping the lots that it holds. Gives the quantities by product id. */
export const reserveLines = async (branch, orderId, lines) => {
  const wanted = quantitiesByProduct(lines);
  const stock = await lockStock(branch, [...wanted.keys()]);
  const { lots, claims } = await readClaims(branch, [...wanted.keys()], orderId);

  const needsNoStock = productId => isService(stock.get(productId).product);
  const goods = [...wanted].filter(([productId]) => !needsNoStock(productId));
  const reserved = goods.map(([productId, quantity]) => {
    const { batches } = stock.get(productId);
    const rivals = claims.filter(claim => claim.productId === productId);
    const share = shareFor({ orderId, ...quantity, lots }, batches, rivals);
    const held = withShare(lots, batches, share);
    return { orderId, branchId: branch.id, productId, ...sumQuantities(held), held };
  });

  // The lots of a product that has dropped off the order stay, until they are taken out of the bag.
  const batchId = [...stock.values()].flatMap(({ batches }) => batches.map(batch => batch.id));
  if (lots.length > 0) {
    await HeldLot.destroy({ where: { orderId, batchId } });
  }
  await Reservation.destroy({ where: { orderId } });
  await insertTogether(
    [HeldLot, reserved.flatMap(({ held }) => held.map(lot => ({ ...lot, orderId })))],
    [Reservation, reserved.filter(line => !isNothing(line))],
  );
  return quantitiesByProduct([...reserved, ...lines.filter(line => needsNoStock(line.productId))]);
};

/** Reserves the `{batch, qty, looseQty}` picks that a new order's bag already holds. Their products are locked. */
export const reserveBag = async (branch, orderId, picks) => {
  const lots = picks.map(({ batch, qty, looseQty }) => ({
    orderId,
    productId: batch.productId,
    batchId: batch.id,
    qty,
    looseQty,
    packedQty: qty,
    packedLooseQty: looseQty,
  }));
  const reserved = [...quantitiesByProduct(lots)].map(([productId, quantity]) => ({
    orderId,
    branchId: branch.id,
    productId,
    ...quantity,
  }));
  await insertTogether([HeldLot, lots], [Reservation, reserved]);
};
