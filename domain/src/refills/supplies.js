const isSubstitute = supply => supply.productId !== supply.orderedProductId;

/**
 * The medicine that a supplied product is for, among those that the person takes, and whether that is certain
 * enough to raise its stock without asking.
 */
export const matchSupply = (supply, medicines) => {
  const linkedTo = productId => medicines.filter(medicine => medicine.productId === productId);
  const exact = linkedTo(supply.productId);
  const [medicine] = [...exact, ...linkedTo(supply.orderedProductId)];
  const isCertain = exact.length === 1 && !isSubstitute(supply) && supply.hasPackSize;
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
  const isThatMedicine = supply.medicine.productId === supply.productId;
  return isSubstitute(supply) && !isThatMedicine ? 'substitute' : 'known';
};

/** The medicines that the person may count a supply as. A product that matched none may be any of them. */
export const medicinesFor = ({ medicineId, productId, orderedProductId }, medicines) =>
  medicines.filter(
    medicine =>
      medicine.id === medicineId ||
      (medicine.active &&
        (!medicineId || [productId, orderedProductId].includes(medicine.productId))),
  );
