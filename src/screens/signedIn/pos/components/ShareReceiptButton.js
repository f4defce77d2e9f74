import { useTranslation } from 'react-i18next';
import { ShareButton } from '../../../../components';

const ShareReceiptButton = ({ sale: { id, receiptNo } }) => {
  const { t } = useTranslation();
  return (
    <ShareButton
      label={t('pos.share')}
      file={{
        url: `/sales/${id}`,
        params: { format: 'pdf' },
        name: t('sales.receipt.fileName', { receiptNo }),
      }}
    />
  );
};

export default ShareReceiptButton;
