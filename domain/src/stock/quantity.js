// A quantity is `{qty, looseQty}`: sealed packs, and single units from opened ones. Either may be left out.

export const quantityOf = ({ qty, looseQty }) => ({ qty: qty ?? 0, looseQty: looseQty ?? 0 });

export const isNothing = ({ qty, looseQty }) => !qty && !looseQty;

export const unitsOf = ({ qty, looseQty }, packSize) => (qty ?? 0) * packSize + (looseQty ?? 0);

/** As many whole packs as the units fill, and the rest loose. */
export const splitUnits = (units, packSize) => ({
  qty: Math.floor(units / packSize),
  looseQty: units % packSize,
});

/** Loose units never add up to a sealed pack. */
export const sumQuantities = quantities =>
  quantities
    .map(quantityOf)
    .reduce(
      (sum, { qty, looseQty }) => ({ qty: sum.qty + qty, looseQty: sum.looseQty + looseQty }),
      { qty: 0, looseQty: 0 },
    );

/** What is left of `held`, after opening as few packs as `taken` needs. Its `qty` is negative if there is too little. */
export const leftAfter = (held, taken, packSize) => {
  const loose = (held.looseQty ?? 0) - (taken.looseQty ?? 0);
  const opened = loose < 0 ? Math.ceil(-loose / packSize) : 0;
  return {
    qty: (held.qty ?? 0) - (taken.qty ?? 0) - opened,
    looseQty: loose + opened * packSize,
  };
};

/** Whether `wanted` can be taken from `held`: its packs sealed, and its loose units from any. */
export const covers = (held, wanted, packSize) => leftAfter(held, wanted, packSize).qty >= 0;

/** As many of the units `wanted` as `held` has, loose where it lacks the sealed packs. A part below zero comes off the other. */
export const atMost = (wanted, held, packSize) => {
  const units = Math.max(Math.min(unitsOf(wanted, packSize), unitsOf(held, packSize)), 0);
  const qty = Math.max(Math.min(wanted.qty, held.qty, Math.floor(units / packSize)), 0);
  return { qty, looseQty: units - qty * packSize };
};

/** Packs less packs, and loose units less loose units. Either may be negative. */
export const difference = (one, other) => ({
  qty: (one.qty ?? 0) - (other.qty ?? 0),
  looseQty: (one.looseQty ?? 0) - (other.looseQty ?? 0),
});

/** A change without the packs that were only opened: 1 pack of 28 less and 23 loose more is 5 loose less. */
export const netOf = (change, packSize) => {
  const { qty, looseQty } = quantityOf(change);
  if (qty >= 0 || looseQty <= 0) {
    return { qty, looseQty };
  }
  const opened = Math.min(-qty, Math.ceil(looseQty / packSize));
  return { qty: qty + opened, looseQty: looseQty - opened * packSize };
};

export const isSameQuantity = (one, other) => isNothing(difference(one, other));

/** A Map from product id to the quantity that the lines ask for. */
export const quantitiesByProduct = lines =>
  lines.reduce(
    (sums, line) => sums.set(line.productId, sumQuantities([sums.get(line.productId) ?? {}, line])),
    new Map(),
  );

// A product's figures at a branch, each as a quantity.

export const onHandOf = stock => quantityOf({ qty: stock.onHand, looseQty: stock.onHandLoose });

export const reservedOf = stock =>
  quantityOf({ qty: stock.reserved, looseQty: stock.reservedLoose });

export const sellableOf = stock =>
  quantityOf({ qty: stock.sellable, looseQty: stock.sellableLoose });

/** "19 boxes + 12" or "12 loose". Where nothing is loose, a bare number. */
export const describeQuantity = (quantity, t) => {
  const { qty, looseQty } = quantityOf(quantity);
  if (looseQty === 0) {
    return t('terms.quantity.packs', { qty });
  }
  return qty === 0
    ? t('terms.quantity.loose', { looseQty })
    : t('terms.quantity.both', { count: qty, looseQty });
};
