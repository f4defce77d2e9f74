import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

const OwingBadge = ({ owing }) => {
  const { t } = useTranslation();

  return owing.awaitsStock ? (
    <Badge tone="caution" label={t('owings.awaitsStock')} />
  ) : (
    <Badge tone="good" label={t('owings.inStock')} />
  );
};

export default OwingBadge;
