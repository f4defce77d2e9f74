import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { describeDifference } from '../describeDifference';

const CheckBadge = ({ product: { controlled, difference, checkedAt } }) => {
  const { t } = useTranslation();
  const format = useFormat();

  if (!controlled) {
    return <Badge label={t('register.kind.closed')} />;
  }
  if (difference !== 0) {
    return <Badge tone="caution" label={describeDifference(difference, t)} />;
  }
  return checkedAt ? (
    <Badge tone="good" label={t('register.checkedOn', { date: format.date(checkedAt) })} />
  ) : (
    <Badge label={t('register.neverChecked')} />
  );
};

export default CheckBadge;
