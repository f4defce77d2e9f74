/** A line's whole packs and its loose units, each as a line of its own, with the `field` that holds its `count`. */
export const partsOfLine = line =>
  [
    { ...line, looseQty: 0, field: 'qty', count: line.qty },
    { ...line, qty: 0, field: 'looseQty', count: line.looseQty, isLoose: true },
  ].filter(part => part.count > 0);

/** "$0.30 each", or "$6.50 for 28" where loose units cost their share, which is seldom a round sum. */
export const describePrice = ({ isLoose, unitPrice, loosePrice, packSize }, { t, format }) =>
  isLoose && !loosePrice
    ? t('sales.price.share', { price: format.money(unitPrice), packSize })
    : t('sales.price.each', { price: format.unitCost(isLoose ? loosePrice : unitPrice) });
