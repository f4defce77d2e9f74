import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';

const DeliveryBadge = ({ pharmacy }) => {
  const { t } = useTranslation();

  return pharmacy.deliveryEnabled ? (
    <Badge tone="good" label={t('shop.pharmacy.delivers')} />
  ) : (
    <Badge label={t('shop.pharmacy.pickupOnly')} />
  );
};

export default DeliveryBadge;
