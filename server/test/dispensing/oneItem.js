import { dispense, drawOf, itemOf, paperOf, reloadItem } from '../support/prescriptions.js';

// Each takes what `openDispensary` gives.

export const supply = ({ pharmacist, patient, item }, units, extra) =>
  dispense(pharmacist, patient, [drawOf(item, units)], extra);

export const attemptSupply = (shop, ...request) =>
  supply({ ...shop, pharmacist: shop.pharmacist.attempt }, ...request);

export const correct = (shop, itemChanges, extra) =>
  shop.pharmacist.post(
    `/filed-prescriptions/${shop.prescription.id}/corrections`,
    paperOf(shop, [itemOf(shop.product, { id: shop.item.id, ...itemChanges })], {
      reason: 'Misread',
      ...extra,
    }),
  );

export const leftOf = async shop => {
  const { unitsLeft, owedUnits, repeatsLeft } = await reloadItem(shop, shop.patient, shop.item);
  return { unitsLeft, owedUnits, repeatsLeft };
};

/** Boxes, then loose units. */
export const sellableOf = async ({ pharmacist, product }) => {
  const { items } = await pharmacist.get(`/dispensing-shelves?productIds=${product.id}`);
  return [items[0].sellable, items[0].sellableLoose];
};
