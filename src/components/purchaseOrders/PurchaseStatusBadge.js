import { isClosedShort } from '@ambervial/domain/procurement/purchaseOrders';
import { useTranslation } from 'react-i18next';
import Badge from '../display/Badge';

const TONES = { submitted: 'info', partially_received: 'caution', received: 'good' };

const PurchaseStatusBadge = ({ order }) => {
  const { t } = useTranslation();

  return isClosedShort(order) ? (
    <Badge label={t('procurement.closedShort')} />
  ) : (
    <Badge tone={TONES[order.status]} label={t(`procurement.status.${order.status}`)} />
  );
};

export default PurchaseStatusBadge;
