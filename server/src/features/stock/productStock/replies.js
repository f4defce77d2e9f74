import { z } from 'zod';
import { plainDate } from '../../../http/replies.js';
import { listedProduct, product } from '../../catalogue/products/replies.js';

export const stockFigures = {
  onHand: z.int(),
  onHandLoose: z.int(),
  reserved: z.int(),
  reservedLoose: z.int(),
  sellable: z.int(),
  sellableLoose: z.int(),
  nextExpiry: plainDate.nullable(),
};

const stockedProduct = product
  .extend({
    ...stockFigures,
    unsellableReason: z.enum(['recalled', 'expired', 'quarantined', 'reserved']).nullable(),
  })
  .meta({ id: 'StockedProduct' });

export const shopProduct = listedProduct
  .extend({ availability: z.enum(['in_stock', 'low', 'out']) })
  .meta({ id: 'ShopProduct' });

/** A product as it is shown to staff at a branch, to a customer, or to staff who name no branch. */
export const shownProduct = z.union([stockedProduct, shopProduct, product]);

export const productWithSubstances = z.union(
  shownProduct.options.map(shown => shown.extend({ substances: z.array(z.string()) })),
);
