import { found } from '@ambervial/domain/errors';
import { beyond, packedOf, toTakeOutOf } from '@ambervial/domain/orders/heldLots';
import { isDispensing } from '@ambervial/domain/orders/orderSteps';
import { packsToOpen } from '@ambervial/domain/orders/packsToOpen';
import { supplyOf } from '@ambervial/domain/orders/suppliedLines';
import { isNothing } from '@ambervial/domain/stock/quantity';
import { Op } from 'sequelize';
import { HeldLot, Order, StockBatch } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { loadOrder } from '../core/loadOrder.js';
import { dispatchedAllocations, heldBatches } from './orderBatches.js';
import { reworkOrder } from './reworkOrders.js';

/** Orders are taken to be packed in the order that they became ready. */
const countPacksToOpen = async (order, { batchId, looseQty }) => {
  const earlier = await HeldLot.findAll({
    where: { batchId },
    include: {
      association: 'order',
      attributes: [],
      where: { statusAt: { [Op.lt]: order.statusAt } },
    },
    raw: true,
  });
  const bagged = earlier.reduce((sum, lot) => sum + lot.packedLooseQty, 0);
  return packsToOpen(await StockBatch.findByPk(batchId, { raw: true }), bagged, looseQty);
};

const withDirections = async (order, lot) => {
  const toAdd = beyond(lot, packedOf(lot));
  const isBagged = isDispensing(order) && toAdd.looseQty === 0;
  return {
    ...lot,
    ...(toAdd.qty > 0 && { toAdd: toAdd.qty }),
    ...(toAdd.looseQty > 0 && { toAddLoose: toAdd.looseQty }),
    ...(lot.looseQty > 0 &&
      (isBagged ? { isBagged } : { toOpen: await countPacksToOpen(order, lot) })),
  };
};

const inOrderOfLines = ({ lines }, lots) =>
  lines.flatMap(line => {
    const { productId, name } = supplyOf(line);
    return lots
      .filter(lot => lot.productId === productId && !isNothing(lot))
      .map(lot => ({ ...lot, name, form: line.form, shelf: line.shelf }));
  });

const picksOf = async (order, held) => {
  const picks = [];
  for (const lot of held) {
    picks.push(await withDirections(order, lot));
  }
  return picks;
};

/**
 * The batches that a ready order holds, or that a delivery took. `toOpen` is how many packs to open for an item's loose
 * units, unless it `isBagged`: a pharmacist counted them out when dispensing.
 * Where the bag must be repacked, `takeOut` lists what has to leave it, and `toAdd` what has to go in.
 */
export const readPickList = async (staff, id) => {
  await reworkOrder(staff, id);
  found(await Order.visibleTo({ staff }).findByPk(id, { attributes: ['id'] }));
  const order = await loadOrder(id);
  const held = await heldBatches(id);
  const picks =
    order.status === 'ready' ? await picksOf(order, held) : await dispatchedAllocations(order);
  const surplus = held.map(lot => ({ ...lot, ...toTakeOutOf(lot) }));

  return { ...wholeList(inOrderOfLines(order, picks)), takeOut: inOrderOfLines(order, surplus) };
};
