import { useTranslation } from 'react-i18next';
import Badge from '../display/Badge';
import { STATUS_LOOKS } from './statusLooks';

const OrderStatusBadge = ({ order: { status } }) => {
  const { t } = useTranslation();
  return <Badge tone={STATUS_LOOKS[status].tone} label={t(`orders.status.${status}`)} />;
};

export default OrderStatusBadge;
