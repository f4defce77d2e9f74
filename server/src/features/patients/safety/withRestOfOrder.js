import { Op } from 'sequelize';
import { OrderLine } from '../../../db/models/index.js';

/** `lines`, and then the order's other lines as they now stand. A substitute names the line that it replaces as `orderLineId`. */
export const withRestOfOrder = async (lines, orderId) => {
  const others = await OrderLine.findAll({
    attributes: ['productId', 'substituteProductId', 'prescriptionItemId'],
    where: {
      orderId,
      id: { [Op.notIn]: lines.flatMap(line => line.orderLineId ?? []) },
      reviewStatus: { [Op.ne]: 'rejected' },
    },
    order: ['position'],
    raw: true,
  });
  return [
    ...lines,
    ...others.map(line => ({ ...line, productId: line.substituteProductId ?? line.productId })),
  ];
};
