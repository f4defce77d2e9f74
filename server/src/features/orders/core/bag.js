import { Conflict } from '@ambervial/domain/errors';
import { needsRepack, toTakeOutOf } from '@ambervial/domain/orders/heldLots';
import { isNothing } from '@ambervial/domain/stock/quantity';
import { col } from 'sequelize';
import { HeldLot } from '../../../db/models/index.js';
import { heldLotsOf, releaseStock } from '../../stock/ledger/reservations.js';

const AS_LISTED = { packedQty: col('qty'), packedLooseQty: col('loose_qty') };

/** From the moment that an order is first ready, its bag is taken to hold its pick list. */
export const startBag = orderId =>
  HeldLot.update(AS_LISTED, { where: { orderId, packedQty: null } });

export const markRepacked = async orderId => {
  await HeldLot.destroy({ where: { orderId, qty: 0, looseQty: 0 } });
  await HeldLot.update(AS_LISTED, { where: { orderId } });
};

/** Lists the `{batchId, qty, looseQty}` lots that a cancelled order's bag must be rid of, until it is unpacked. */
export const listToUnpack = (orderId, unfit) =>
  HeldLot.bulkCreate(
    unfit.map(({ batchId, qty: packedQty, looseQty: packedLooseQty }) => ({
      orderId,
      batchId,
      qty: 0,
      looseQty: 0,
      packedQty,
      packedLooseQty,
    })),
  );

/** Frees a cancelled order's stock, and keeps what had to leave its bag in view. */
export const abandonBag = async orderId => {
  const unfit = (await heldLotsOf(orderId))
    .map(lot => ({ batchId: lot.batchId, ...toTakeOutOf(lot) }))
    .filter(lot => !isNothing(lot));
  await releaseStock(orderId);
  await listToUnpack(orderId, unfit);
};

/** The lots that a locked order leaves with. It refuses one that is waiting to be repacked. */
export const packedLotsOf = async orderId => {
  const lots = await heldLotsOf(orderId);
  if (needsRepack(lots)) {
    throw new Conflict('orders.refusal.repackFirst');
  }
  return lots;
};
