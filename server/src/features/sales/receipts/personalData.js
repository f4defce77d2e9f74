import { clearSaleTexts, readPurchases } from './purchases.js';

export default [
  {
    name: 'purchases',
    read: customerId => readPurchases({ customerId }),
    erase: customerId => clearSaleTexts({ customerId }),
  },
];
