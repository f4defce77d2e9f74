import { found } from '@ambervial/domain/errors';
import { availabilityOf } from '@ambervial/domain/products/availabilityOf';
import { findOwnProduct } from '../../catalogue/products/findOwnProduct.js';
import { findProducts } from '../../catalogue/search/findProducts.js';
import { findBestSellerIds } from './bestSellers.js';
import { selectSellableIds, stockWithReasonOf } from './queries.js';

const forStaff = (product, stock) => ({ ...product, ...stock });

const forCustomer = ({ sku, orderMultiple, archived, ...product }, stock) => ({
  ...product,
  availability: availabilityOf(stock.sellable),
});

const withStock = async ({ branch, isForStaff }, products) => {
  if (!branch) {
    return products;
  }
  const stock = await stockWithReasonOf(
    branch,
    products.map(product => product.id),
  );
  const show = isForStaff ? forStaff : forCustomer;
  return products.map(product => show(product, stock.get(product.id)));
};

export const findProduct = async (catalogue, id) => {
  const product = await findOwnProduct(catalogue, id);
  found(catalogue.isForStaff || !product.archived);
  const [shown] = await withStock(catalogue, [product.get()]);
  return shown;
};

export const listProducts = async (catalogue, { sort, inStock, ...search }) => {
  const { tenantId, branch, isForStaff } = catalogue;
  const isNarrowed = search.q || search.barcode || search.category || search.ids;
  const topIds =
    sort === 'top' && branch && !isNarrowed && (await findBestSellerIds(branch, search.limit));

  const { items, nextCursor } = await findProducts(
    { tenantId, among: branch && inStock && selectSellableIds(branch) },
    { ...search, ids: topIds || search.ids, archived: isForStaff && search.archived },
  );
  if (topIds) {
    items.sort((one, other) => topIds.indexOf(one.id) - topIds.indexOf(other.id));
  }
  return { items: await withStock(catalogue, items), nextCursor };
};
