import { createPerson, createPharmacy } from '../support/people.js';
import { createStockedProduct } from '../support/products.js';

/** A pharmacy that delivers, a `customer`, 10 of a `plain` product at 2.40 and 50 of an `rx` one at 6.50. */
export const openShop = async () => {
  const pharmacy = await createPharmacy({ deliveryEnabled: true });
  return {
    ...pharmacy,
    customer: await createPerson(),
    plain: await createStockedProduct(pharmacy, { qty: 10 }),
    rx: await createStockedProduct(pharmacy, {
      name: 'Amlodipine',
      strength: '5 mg',
      price: '6.50',
      rxRequired: true,
    }),
  };
};
