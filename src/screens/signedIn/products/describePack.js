import { packLabel } from '@ambervial/domain/products/packLabel';

/** "Tablets, 20 · Archived", for lists in which archived products stand among the others. */
export const describePack = (product, t) =>
  [packLabel(product), product.archived && t('common.archived')].filter(Boolean).join(' · ');
