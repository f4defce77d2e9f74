import { supplyOf, totalOf } from '@ambervial/domain/orders/suppliedLines';
import { pricingOf } from '@ambervial/domain/sales/pricingOf';
import { Op } from 'sequelize';
import { Order, OrderLine } from '../../../db/models/index.js';

/** An order's lines as they are stored, with the quantities supplied. */
export const lineRowsOf = (orderId, lines) =>
  lines.map(line => {
    const { qty, looseQty } = supplyOf(line);
    return { ...line, orderId, suppliedQty: qty, suppliedLooseQty: looseQty };
  });

/** The only code that changes an order's lines. It keeps their supplied quantities, its pricing and its total in step. */
export const saveLines = async (order, lines) => {
  const orderId = order.id;
  await OrderLine.destroy({
    where: { orderId, id: { [Op.notIn]: lines.flatMap(line => line.id ?? []) } },
  });
  await OrderLine.bulkCreate(lineRowsOf(orderId, lines), {
    updateOnDuplicate: Object.keys(OrderLine.getAttributes()),
    returning: false,
  });
  await Order.update(
    { ...pricingOf(order), total: totalOf({ ...order, lines }) },
    { where: { id: orderId } },
  );
};
