import { addDays } from '@ambervial/domain/time';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { createPharmacy } from './people.js';
import { createSupplier } from './procurement.js';
import { createProduct } from './products.js';
import { MIDDAY_ZONE } from './time.js';

/** What staff do with one supplier. An invoice is for 10 packs at 10.00, unless its `line` says otherwise. */
export const dealingsWith = (supplier, product, { inventory, finance }) => {
  const supplierId = supplier.id;
  const lot = { productId: product.id, batchNo: 'D1', expiry: '2099-06-30' };

  return {
    buy: ({ line, ...details } = {}) =>
      inventory.post('/deliveries', {
        supplierId,
        lines: [{ ...lot, qty: 10, costPrice: '10', ...line }],
        ...details,
      }),
    sendBack: (lines, details, client = inventory) =>
      client.post('/supplier-returns', { supplierId, lines, reason: 'Crushed', ...details }),
    pay: (amount, details, client = finance) =>
      client.post('/supplier-payments', { supplierId, amount, method: 'bank', ...details }),
    owed: async (client = inventory) => (await client.get(`/suppliers/${supplierId}`)).balance,
    /** The open invoices by due date, each as "A 100.00". */
    toPay: async (client = inventory) =>
      (await client.get(`/supplier-invoices?supplierId=${supplierId}`)).items.map(
        ({ invoiceNo, openAmount }) => `${invoiceNo} ${openAmount}`,
      ),
  };
};

/** A pharmacy with one `supplier`, one `product` and their dealings. `day` counts days from today. */
export const openAccount = async (productDetails, given) => {
  const pharmacy = given ?? (await createPharmacy({ branch: { timeZone: MIDDAY_ZONE } }));
  const supplier = await createSupplier(pharmacy);
  const product = await createProduct(pharmacy, productDetails);
  const day = days => addDays(todayAt(pharmacy.branch), days);
  return { ...pharmacy, supplier, product, day, ...dealingsWith(supplier, product, pharmacy) };
};
