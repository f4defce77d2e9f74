import { sumOf, toMoney } from '../money.js';
import { invoiceSchema, lineTermsSchema } from '../schemas/deliveries.js';
import { isRowEntered } from './deliveryRows.js';
import { amountOfLine, packsOf, priceDelivery } from './priceDelivery.js';

/** What a delivery form comes to so far. Whatever cannot be read yet counts as nothing. */
export const priceRows = (rows, typedDiscount, currency) => {
  const lines = rows
    .filter(isRowEntered)
    .map(row => lineTermsSchema.safeParse(row).data)
    .filter(line => line && packsOf(line) > 0);
  const discount = toMoney(
    invoiceSchema.shape.discount.safeParse(typedDiscount).data ?? 0,
    currency,
  );
  const fits = sumOf(lines.map(line => amountOfLine(line, currency))).gte(discount);
  return priceDelivery({ lines, discount: fits ? discount : 0 }, currency);
};
