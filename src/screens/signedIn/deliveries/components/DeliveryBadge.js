import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';

const TONES = { corrected: 'info' };

const DeliveryBadge = ({ delivery: { status } }) => {
  const { t } = useTranslation();

  return (
    status !== 'booked' && <Badge tone={TONES[status]} label={t(`deliveries.status.${status}`)} />
  );
};

export default DeliveryBadge;
