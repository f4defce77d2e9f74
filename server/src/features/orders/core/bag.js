import { Conflict } from '@ambervial/domain/errors';
import { needsRepack } from '@ambervial/domain/orders/heldLots';
import { col } from 'sequelize';
import { HeldLot } from '../../../db/models/index.js';
import { heldLotsOf } from '../../stock/ledger/reservations.js';

const AS_LISTED = { packedQty: col('qty'), packedLooseQty: col('loose_qty') };

/** From the moment that an order is first ready, its bag is taken to hold its pick list. */
export const startBag = orderId =>
  HeldLot.update(AS_LISTED, { where: { orderId, packedQty: null } });

export const markRepacked = async orderId => {
  await HeldLot.destroy({ where: { orderId, qty: 0, looseQty: 0 } });
  await HeldLot.update(AS_LISTED, { where: { orderId } });
};

/** The lots that a locked order leaves with. It refuses one that is waiting to be repacked. */
export const packedLotsOf = async orderId => {
  const lots = await heldLotsOf(orderId);
  if (needsRepack(lots)) {
    throw new Conflict('orders.refusal.repackFirst');
  }
  return lots;
};
