import { roleCan } from '@ambervial/domain/roles';
import { catalogueFor } from '../../catalogue/products/catalogueFor.js';
import { listProducts } from '../../stock/productStock/readProducts.js';
import { findDelivery } from '../deliveries/readDeliveries.js';
import { findPurchaseOrder } from './readPurchaseOrders.js';

const productsOf = async (staff, { lines }) => {
  const ids = [...new Set(lines.map(line => line.productId))];
  return (await listProducts(await catalogueFor({ staff }), { ids, limit: ids.length })).items;
};

/** An order with its latest delivery and, for those who may set prices, that delivery's products. */
export const openPurchaseOrder = async (staff, id) => {
  const order = await findPurchaseOrder(staff, id);
  const latest = order.deliveries.at(-1);
  const delivery = latest && (await findDelivery(staff, latest.id));
  const setsPrices = delivery && roleCan(staff.role, 'write', 'inventory');

  return { order, delivery, products: setsPrices ? await productsOf(staff, delivery) : undefined };
};
