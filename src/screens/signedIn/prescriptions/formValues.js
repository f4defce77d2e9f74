import { newId } from '../../../utils/newId';

/** What PaperFields start from. */
export const blankPaper = today => ({ prescriber: '', issuedOn: today, validUntil: null });

/** What ItemFields start from. */
export const blankItem = (product, units = product.packSize) => ({
  id: newId(),
  productId: product.id,
  units,
  daysSupply: '',
  repeats: 0,
  regimen: null,
  isCourse: false,
  directions: '',
});
