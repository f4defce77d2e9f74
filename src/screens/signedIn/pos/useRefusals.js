import { Refusal } from '@ambervial/domain/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Why things were not added, each as `{message, shortId}`. A refusal outlasts the scans that follow it, since a cashier
 * looks at the packs and not at the screen. One for a pack that was already in the cart outlasts later refusals too.
 */
export const useRefusals = () => {
  const { t } = useTranslation();
  const [refusals, setRefusals] = useState([]);

  const note = (error, { wasInCart } = {}) => {
    const message = error instanceof Refusal ? t(error.code, error.values) : error.message;
    const shortId = error.code === 'stock.short' && error.details.productId;
    setRefusals(earlier => [
      ...earlier.filter(other => other.wasInCart && other.message !== message),
      { message, shortId, wasInCart },
    ]);
    return message;
  };

  return { refusals, note, dismiss: () => setRefusals([]) };
};
