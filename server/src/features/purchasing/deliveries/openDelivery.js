import { roleCan } from '@ambervial/domain/roles';
import { catalogueFor } from '../../catalogue/products/catalogueFor.js';
import { listProducts } from '../../stock/productStock/readProducts.js';
import { findDelivery } from './readDeliveries.js';

/** A delivery and, for those who may set prices, its products. */
export const openDelivery = async (staff, id) => {
  const delivery = await findDelivery(staff, id);
  if (!roleCan(staff.role, 'write', 'inventory')) {
    return { delivery };
  }
  const ids = [...new Set(delivery.lines.map(line => line.productId))];
  const { items } = await listProducts(await catalogueFor({ staff }), { ids, limit: ids.length });
  return { delivery, products: items };
};
