import { hasExtras } from '@ambervial/domain/procurement/deliveryRows';
import { useState } from 'react';

/** Free goods, discounts and tax stay out of sight until they are asked for, or a row has some. */
export const useExtras = (form, rows) => {
  const [areShown, setShown] = useState(Boolean(form.getValues('discount')));
  if (!areShown && rows.some(hasExtras)) {
    setShown(true);
  }

  const fillTaxRates = () =>
    form.getValues('lines').forEach(({ product, taxRate }, index) => {
      if (product && taxRate === '') {
        form.setValue(`lines.${index}.taxRate`, product.taxRate, { shouldDirty: true });
      }
    });
  return { areShown, show: () => setShown(true), fillTaxRates };
};
