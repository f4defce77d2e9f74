import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

/** Gives the function that words a `{batchNo, expiry}`. */
export const useLotLabel = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ batchNo, expiry }) => t('inventory.lotLabel', { batchNo, date: format.date(expiry) });
};
