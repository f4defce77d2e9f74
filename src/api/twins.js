import { ask } from './api';

/** A thunk that lists the products with this `{name, strength}`, however it is written. */
export const findProductTwins = params => ask({ url: '/product-twins', params });

export const findSupplierTwins = params => ask({ url: '/supplier-twins', params });
