import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';

const TONES = { in_stock: 'good', low: 'caution', out: 'danger', unsold: 'danger' };

const AvailabilityBadge = ({ product: { availability } }) => {
  const { t } = useTranslation();

  return <Badge tone={TONES[availability]} label={t(`shop.availability.${availability}`)} />;
};

export default AvailabilityBadge;
