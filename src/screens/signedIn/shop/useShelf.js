import { useMemo, useState } from 'react';
import { itemsOf } from '../../../api/api';
import { useShopFrontQuery, useShopProductsInfiniteQuery } from '../../../api/shop';
import { useMedicines } from '../medicines/useMedicines';

/** Stands where a category would, for all that the person bought before. */
export const BUY_AGAIN = Symbol('buy again');

const MOST_BOUGHT_IN_FRONT = 4;
const NO_FRONT = { boughtBefore: [], popular: [] };

const withoutRepeats = products => {
  const seen = new Set();
  return products.filter(({ id }) => !seen.has(id) && seen.add(id));
};

// A medicine that the person takes has a card of its own, and one that they stopped is not put forward.
const leadingProducts = ({ boughtBefore, popular }, medicines) => [
  ...boughtBefore
    .filter(({ id }) => !medicines.some(medicine => medicine.productId === id))
    .slice(0, MOST_BOUGHT_IN_FRONT)
    .map(product => ({ ...product, wasBought: true })),
  ...popular,
];

/**
 * The products to show, as a paged query. With no search or category, what the person bought before comes first,
 * then the best sellers, then the rest by name. The last answer stays as `data` while the next one loads.
 */
export const useShelf = (branchId, { q, category }) => {
  const isBuyAgain = !q && category === BUY_AGAIN;
  const isFront = !q && !category;
  const { medicines } = useMedicines();
  const front = useShopFrontQuery(branchId);
  const products = useShopProductsInfiniteQuery({
    branchId,
    ...(q ? { q } : !isBuyAgain && { category }),
  });
  const picks = front.currentData ?? (front.isError ? NO_FRONT : undefined);
  const listed = products.currentData;

  const currentData = useMemo(() => {
    const asPages = items => ({ pages: [{ items }] });
    if (isBuyAgain) {
      return picks && asPages(picks.boughtBefore);
    }
    return isFront
      ? picks &&
          listed &&
          asPages(withoutRepeats([...leadingProducts(picks, medicines), ...itemsOf(listed)]))
      : listed;
  }, [isBuyAgain, isFront, picks, listed, medicines]);

  const [data, setData] = useState(currentData);
  if (currentData && currentData !== data) {
    setData(currentData);
  }
  return { ...(isBuyAgain ? front : products), currentData, data };
};
