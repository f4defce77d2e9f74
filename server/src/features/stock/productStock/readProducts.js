import { found } from '@ambervial/domain/errors';
import { availabilityOf } from '@ambervial/domain/products/availabilityOf';
import { findProducts } from '../../catalogue/search/findProducts.js';
import { findBestSellerIds } from './bestSellers.js';
import { selectSellableIds, selectStock } from './queries.js';
import { shopProduct } from './replies.js';

// The route's reply also admits what staff see, so a customer's product is cut down here.
const forCustomer = product =>
  shopProduct.parse({ ...product, availability: availabilityOf(product) });

const findWithStock = async ({ tenantId, branch, isForStaff }, options, search) => {
  const { items, nextCursor } = await findProducts(
    { ...options, tenantId, isForShop: !isForStaff, details: branch && selectStock(branch) },
    search,
  );
  return { items: isForStaff ? items : items.map(forCustomer), nextCursor };
};

export const findProduct = async (catalogue, id) => {
  const { items } = await findWithStock(
    catalogue,
    { withArchived: catalogue.isForStaff },
    { ids: [id], limit: 1 },
  );
  return found(items[0]);
};

export const listProducts = async (catalogue, { sort, inStock, ...search }) => {
  const { branch, isForStaff } = catalogue;
  const isNarrowed = search.q || search.barcode || search.category || search.ids;
  const topIds =
    sort === 'top' && branch && !isNarrowed && (await findBestSellerIds(catalogue, search.limit));

  const page = await findWithStock(
    catalogue,
    { among: branch && inStock && selectSellableIds(branch) },
    { ...search, ids: topIds || search.ids, archived: isForStaff && search.archived },
  );
  if (topIds) {
    page.items.sort((one, other) => topIds.indexOf(one.id) - topIds.indexOf(other.id));
  }
  return page;
};
