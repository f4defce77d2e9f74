const UNIT_OF_FORM = {
  tablet: /tablet|comprim/i,
  capsule: /capsule|g[ée]lule/i,
  sachet: /sachet/i,
  patch: /patch|transderm/i,
  injection: /inject/i,
};

/** What a product tells of a new medicine. The dose and the times are left to the person. */
export const medicineFrom = ({ productId, name, strength, form, units }) => ({
  productId,
  name,
  strength: strength ?? '',
  stockCount: units,
  unit: Object.keys(UNIT_OF_FORM).find(unit => UNIT_OF_FORM[unit].test(form ?? '')) ?? 'unit',
});
