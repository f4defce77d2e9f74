import { isPackOfDoses, unitOfForm } from '../regimens/forms.js';

/** What a supply tells of a new medicine. The dose and the times are left to the person. */
export const medicineFrom = ({ productId, name, strength, form, units }) => ({
  productId,
  name,
  strength: strength ?? '',
  stockCount: units,
  unit: unitOfForm(form),
});

/** The same for one pack of a product. Its stock is not counted unless the pack's size is in doses. */
export const medicineFromPack = ({ id, packSize, ...product }) =>
  medicineFrom({
    ...product,
    productId: id,
    units: packSize > 1 && isPackOfDoses(product.form) ? packSize : null,
  });
