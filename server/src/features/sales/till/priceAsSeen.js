import { Conflict, Refusal } from '@ambervial/domain/errors';
import { exactMoney } from '@ambervial/domain/money';
import { priceSale } from '@ambervial/domain/sales/priceSale';
import { isSamePricing, pricingOf } from '@ambervial/domain/sales/pricingOf';
import Big from 'big.js';

/** Prices an order as it was when sent, and a cart as the pharmacy prices now. It must be what the till showed. */
export const priceAsSeen = (tenant, { lines, order }, request) => {
  const { discount, expectedPricing, expectedTotal } = request;
  const pricing = pricingOf(order ?? tenant);
  if (expectedPricing && !isSamePricing(pricing, expectedPricing)) {
    throw new Conflict('pricing.changedAtTill', {}, { details: { pricing } });
  }

  const priced = priceSale({ ...request, ...pricing, lines }, tenant.currency);
  if (expectedTotal && !Big(expectedTotal).eq(priced.total)) {
    throw new Conflict('sales.priceChanged', {}, { details: { lines: priced.lines } });
  }
  if (discount && Big(exactMoney(discount, tenant.currency, 'discount')).gt(priced.subtotal)) {
    throw new Refusal('sales.discountTooLarge', {}, { field: 'discount' });
  }
  return priced;
};
