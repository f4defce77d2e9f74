import { useTranslation } from 'react-i18next';
import { usePrinter } from '../../../hooks/usePrinter';

/** Gives a function that prints an order's labels and owing slips, or the labels of one `productId`. */
export const usePrintLabels = () => {
  const { t } = useTranslation();
  const { print } = usePrinter('label');
  return ({ id }, productId) =>
    print({ url: `/orders/${id}/labels`, params: { productId }, name: t('labels.fileName') });
};

export const usePrintOwingSlips = () => {
  const { t } = useTranslation();
  const { print } = usePrinter('label');
  return ({ patientId, branchId }) =>
    print({
      url: `/patients/${patientId}/owing-slips`,
      params: { branchId },
      name: t('labels.slip.fileName'),
    });
};
