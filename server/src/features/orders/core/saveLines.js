import { supplyOf, totalOf } from '@ambervial/domain/orders/suppliedLines';
import { pricingOf } from '@ambervial/domain/sales/pricingOf';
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

/** The only code that changes an order's lines. It keeps their supplied quantities, its pricing and its total in step. */
export const saveLines = async (order, lines) => {
  const orderId = order.id;
  await OrderLine.destroy({
    where: { orderId, id: { [Op.notIn]: lines.flatMap(line => line.id ?? []) } },
  });
  await addLines(orderId, lines, { updateOnDuplicate: Object.keys(OrderLine.getAttributes()) });
  await Order.update(
    { ...pricingOf(order), total: totalOf({ ...order, lines }) },
    { where: { id: orderId } },
  );
};
