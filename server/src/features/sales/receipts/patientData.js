import { readPurchases } from './purchases.js';

export default [{ name: 'purchases', read: patientId => readPurchases({ patientId }) }];
