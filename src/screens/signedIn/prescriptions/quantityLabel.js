import { isPackOfDoses, unitOfForm } from '@ambervial/domain/regimens/forms';

/** "Tablets" where a pack counts doses. A bottle or an inhaler is counted whole, so 100 must not be read as millilitres. */
export const quantityLabel = ({ form, packSize }, t) => {
  const countsDoses = isPackOfDoses(form) && unitOfForm(form);
  return t(`dispensing.quantity.${packSize > 1 ? countsDoses || 'unit' : 'pack'}`);
};
