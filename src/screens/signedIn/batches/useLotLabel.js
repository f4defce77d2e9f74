import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

/** Gives the function that words a `{batchNo, expiry}`. Goods without a lot go by when they came. */
export const useLotLabel = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ batchNo, expiry, receivedAt }) => {
    if (batchNo) {
      return t('inventory.lotLabel', { batchNo, date: format.date(expiry) });
    }
    return receivedAt
      ? t('inventory.cameOn', { date: format.date(receivedAt) })
      : t('inventory.noLot');
  };
};
