import { supplyOf, totalOf } from '@ambervial/domain/orders/suppliedLines';
import { Op } from 'sequelize';
import { Order, OrderLine } from '../../../db/models/index.js';

const withSupplied = line => {
  const { qty, looseQty } = supplyOf(line);
  return { ...line, suppliedQty: qty, suppliedLooseQty: looseQty };
};

/** The only code that changes an order's lines. It keeps their supplied quantities and the order's total in step. */
export const saveLines = async ({ id: orderId, currency }, lines) => {
  await OrderLine.destroy({
    where: { orderId, id: { [Op.notIn]: lines.flatMap(line => line.id ?? []) } },
  });
  await OrderLine.bulkCreate(
    lines.map(line => ({ ...withSupplied(line), orderId })),
    { updateOnDuplicate: Object.keys(OrderLine.getAttributes()), returning: false },
  );
  await Order.update({ total: totalOf({ lines, currency }) }, { where: { id: orderId } });
};
