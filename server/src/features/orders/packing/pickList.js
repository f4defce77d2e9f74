import { found } from '@ambervial/domain/errors';
import { supplyOf } from '@ambervial/domain/orders/suppliedLines';
import { Order } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { loadOrder } from '../core/loadOrder.js';
import { dispatchedAllocations, heldBatches } from './orderBatches.js';
import { reworkOrder } from './reworkOrders.js';

const inOrderOfLines = ({ lines }, lots) =>
  lines.flatMap(line => {
    const { productId, name } = supplyOf(line);
    const product = { productId, name, form: line.form, packSize: line.packSize };
    return lots
      .filter(lot => lot.productId === productId && lot.qty > 0)
      .map(({ toAdd, ...lot }) => ({ ...lot, ...product, ...(toAdd > 0 && { toAdd }) }));
  });

/**
 * The batches that a ready order holds, or that a delivery took. Where the bag must be repacked,
 * `takeOut` lists what has to leave it, and an item's `toAdd` says how many have to go in.
 */
export const readPickList = async (staff, id) => {
  await reworkOrder(staff, id);
  found(await Order.visibleTo({ staff }).findByPk(id, { attributes: ['id'] }));
  const order = await loadOrder(id);
  const held = await heldBatches(id);
  const picks =
    order.status === 'ready'
      ? held.map(lot => ({ ...lot, toAdd: lot.qty - lot.packedQty }))
      : await dispatchedAllocations(order);
  const surplus = held.map(lot => ({ ...lot, qty: lot.packedQty - lot.qty }));

  return { ...wholeList(inOrderOfLines(order, picks)), takeOut: inOrderOfLines(order, surplus) };
};
