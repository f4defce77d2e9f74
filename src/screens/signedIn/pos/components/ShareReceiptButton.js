import { useTranslation } from 'react-i18next';
import { ShareButton } from '../../../../components';

const ShareReceiptButton = ({ sale: { id, receiptNo } }) => {
  const { t } = useTranslation();

  return (
    <ShareButton
      format="pdf"
      url={`/sales/${id}`}
      fileName={t('sales.receipt.fileName', { receiptNo })}
    />
  );
};

export default ShareReceiptButton;
