import { inTransaction } from '../../src/db/connection.js';
import { Order } from '../../src/db/models/index.js';
import { recordTopUps } from '../../src/features/care/homeTopUps/recordTopUps.js';

/** Supplies packs of a product, or of a `substitute` for it, without the steps of an order. Gives the supply. */
export const supplyProduct = async (
  { tenant, branch },
  customer,
  product,
  { qty = 1, substitute = product } = {},
) => {
  const order = await Order.create({
    tenantId: tenant.id,
    branchId: branch.id,
    profileId: customer.profile.id,
    status: 'completed',
    fulfilment: 'pickup',
    total: '0',
  });
  await inTransaction(() =>
    recordTopUps({ ...order.get(), lines: [] }, [
      { productId: substitute.id, orderedProductId: product.id, qty },
    ]),
  );
  return (await customer.get(`/supplies?orderId=${order.id}`)).items[0];
};
