import { supplyOf, totalOf } from '@ambervial/domain/orders/suppliedLines';
import { Op } from 'sequelize';
import { Order, OrderLine } from '../../../db/models/index.js';

const withSupplied = line => {
  const { qty, looseQty } = supplyOf(line);
  return { ...line, suppliedQty: qty, suppliedLooseQty: looseQty };
};

/** Stores the lines of an order whose total is already right. */
export const addLines = (orderId, lines, options) =>
  OrderLine.bulkCreate(
    lines.map(line => ({ ...withSupplied(line), orderId })),
    { ...options, returning: false },
  );

/** The only code that changes an order's lines. It keeps their supplied quantities and the order's total in step. */
export const saveLines = async ({ id: orderId, currency }, lines) => {
  await OrderLine.destroy({
    where: { orderId, id: { [Op.notIn]: lines.flatMap(line => line.id ?? []) } },
  });
  await addLines(orderId, lines, { updateOnDuplicate: Object.keys(OrderLine.getAttributes()) });
  await Order.update({ total: totalOf({ lines, currency }) }, { where: { id: orderId } });
};
