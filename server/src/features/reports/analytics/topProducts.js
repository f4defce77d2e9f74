import { toMoney } from '@ambervial/domain/money';
import { productsByRevenue } from './queries.js';

const TOP_PRODUCTS = 8;

export const readTopProducts = async scope => {
  const products = await productsByRevenue(scope, TOP_PRODUCTS);
  return products.map(product => ({
    ...product,
    revenue: toMoney(product.revenue, scope.currency),
  }));
};
