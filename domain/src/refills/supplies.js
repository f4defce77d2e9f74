// A bottle or an inhaler sold as a pack of one does not say how many of these it holds.
const MEASURED_UNITS = ['ml', 'puff', 'drop', 'unit'];

const isSubstitute = supply => supply.productId !== supply.orderedProductId;

/**
 * The medicine that a supplied product is for, among those that the person takes, and whether that is certain
 * enough to raise its stock without asking.
 */
export const matchSupply = (supply, medicines) => {
  const linkedTo = productId => medicines.filter(medicine => medicine.productId === productId);
  const exact = linkedTo(supply.productId);
  const [medicine] = [...exact, ...linkedTo(supply.orderedProductId)];
  const isCertain =
    exact.length === 1 &&
    !isSubstitute(supply) &&
    (supply.packSize > 1 || !MEASURED_UNITS.includes(medicine.unit));
  return { medicine, isCertain };
};

export const isAdded = supply => Boolean(supply.medicineId) && supply.addedUnits !== null;

/** Where a supply stands: `added` to a home stock, or waiting as a `substitute`, a `known` medicine or a `new` one. */
export const supplyState = supply => {
  if (!supply.medicineId) {
    return 'new';
  }
  if (isAdded(supply)) {
    return 'added';
  }
  return isSubstitute(supply) ? 'substitute' : 'known';
};
