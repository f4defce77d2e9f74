import { Order, OrderLine } from '../../../db/models/index.js';

export const BRANCH_AND_TENANT = [
  'branch',
  { association: 'tenant', attributes: ['publicName', 'currency'] },
];

/** An order that includes BRANCH_AND_TENANT, as the plain object that the rules in domain/ take. */
export const toPlainOrder = row => {
  const { tenant, branch, ...order } = row.toJSON();
  return {
    ...order,
    currency: tenant.currency,
    branch: { ...branch, tenantName: tenant.publicName },
  };
};

/** `form`, `shelf`, `rxRequired` and `controlled` are today's, of the product supplied. */
const linesOf = async orderId => {
  const attributes = ['form', 'shelf', 'rxRequired', 'controlled'];
  const lines = await OrderLine.findAll({
    where: { orderId },
    include: [
      { association: 'product', attributes },
      { association: 'substituteProduct', attributes },
    ],
    order: ['position'],
  });
  return lines.map(row => {
    const { product, substituteProduct, ...line } = row.toJSON();
    return { ...line, ...(substituteProduct ?? product) };
  });
};

/** A plain order with its `currency`, `branch` and `lines`. It does not check who is asking. */
export const loadOrder = async (id, include = []) => {
  const order = await Order.findByPk(id, { include: [...BRANCH_AND_TENANT, ...include] });
  return { ...toPlainOrder(order), lines: await linesOf(id) };
};
