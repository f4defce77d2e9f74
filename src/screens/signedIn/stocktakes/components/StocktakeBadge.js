import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';

const TONES = { open: 'info', posted: 'good', cancelled: 'muted' };

const StocktakeBadge = ({ status }) => {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`inventory.stocktake.status.${status}`)} />;
};

export default StocktakeBadge;
