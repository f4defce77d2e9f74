import { useTranslation } from 'react-i18next';
import { useShareFileMutation } from '../../../api/files';
import { toast } from '../../../utils/toast';

/** It reports a failure and does not throw, since what was dispensed or owed stands either way. */
const usePrint = () => {
  const { t } = useTranslation();
  const [shareFile] = useShareFileMutation();

  return async file => {
    const { error } = await shareFile(file);
    if (error) {
      toast(t('labels.notPrinted', { cause: error.message }), { isError: true });
    }
  };
};

/** Gives a function that hands an order's labels and owing slips to the share sheet, or the labels of one `productId`. */
export const usePrintLabels = () => {
  const { t } = useTranslation();
  const print = usePrint();
  return ({ id }, productId) =>
    print({ url: `/orders/${id}/labels`, params: { productId }, name: t('labels.fileName') });
};

export const usePrintOwingSlips = () => {
  const { t } = useTranslation();
  const print = usePrint();
  return ({ patientId, branchId }) =>
    print({
      url: `/patients/${patientId}/owing-slips`,
      params: { branchId },
      name: t('labels.slip.fileName'),
    });
};
