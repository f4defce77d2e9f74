import { daysBetween } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';
import { useToday } from '../../../../hooks/useToday';

const SOON_DAYS = 7;

const DueBadge = ({ dueDate }) => {
  const { t } = useTranslation();
  const days = daysBetween(useToday(), dueDate);

  return days < 0 ? (
    <Badge tone="danger" label={t('balances.daysLate', { count: -days })} />
  ) : (
    <Badge
      tone={days <= SOON_DAYS ? 'caution' : 'muted'}
      label={days === 0 ? t('balances.dueToday') : t('balances.dueIn', { count: days })}
    />
  );
};

export default DueBadge;
