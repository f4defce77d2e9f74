import { found, Refusal } from '@ambervial/domain/errors';
import { toMoney } from '@ambervial/domain/money';
import { supplyOf, totalOf } from '@ambervial/domain/orders/suppliedLines';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { Op } from 'sequelize';
import { OrderLine, Product } from '../../../db/models/index.js';
import { queryRow, sql } from '../../../db/query.js';

/** Gives `{productId, qty}` lines today's name, price, tax and need for a prescription. */
export const priceLines = async ({ tenantId, currency }, wanted) => {
  const products = await Product.findAll({
    where: { tenantId, id: wanted.map(line => line.productId) },
    raw: true,
  });

  return wanted.map(({ id, productId, qty }, position) => {
    const product = found(products.find(candidate => candidate.id === productId));
    const name = productLabel(product);
    if (product.archived) {
      throw new Refusal('orders.refusal.notSold', { name }, { details: { productId } });
    }
    return {
      id,
      position,
      productId,
      name,
      qty,
      unitPrice: toMoney(product.price, currency),
      taxRate: product.taxRate,
      reviewStatus: product.rxRequired ? 'pending' : 'not_needed',
    };
  });
};

/** What lists show of the lines of the order aliased `o`. */
export const briefLines = sql`(
  SELECT json_agg(json_build_object(
    'productId', product_id, 'name', name, 'qty', qty, 'reviewStatus', review_status, 'available', available,
    'substituteProductId', substitute_product_id, 'substituteQty', substitute_qty) ORDER BY position)
  FROM order_lines WHERE order_id = o.id)`;

/** The only code that changes an order's lines. It keeps the order's total and brief lines in step with them. */
export const saveLines = async ({ id: orderId, currency }, lines) => {
  await OrderLine.destroy({
    where: { orderId, id: { [Op.notIn]: lines.flatMap(line => line.id ?? []) } },
  });
  await OrderLine.bulkCreate(
    lines.map(line => ({ ...line, orderId, suppliedQty: supplyOf(line).qty })),
    { updateOnDuplicate: Object.keys(OrderLine.getAttributes()), returning: false },
  );
  await queryRow(sql`
    UPDATE orders o SET total = ${totalOf({ lines, currency })} WHERE id = ${orderId}`);
};
