import { expiryStatus } from '@ambervial/domain/stock/status';
import { daysBetween } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';

/** Shows nothing while the expiry is far off. */
const ExpiryBadge = ({ expiry, today }) => {
  const { t } = useTranslation();
  const status = expiryStatus(expiry, today);

  if (status === 'expired') {
    return <Badge tone="danger" label={t('inventory.status.expired')} />;
  }
  return (
    status && (
      <Badge
        tone="caution"
        label={t('inventory.daysLeft', { count: daysBetween(today, expiry) })}
      />
    )
  );
};

export default ExpiryBadge;
