import { HOUR_MS } from '@ambervial/domain/time';
import { Duration } from 'luxon';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import Badge from '../display/Badge';

const LONG_WAIT_MS = HOUR_MS;

const WaitingBadge = ({ since }) => {
  const { t } = useTranslation();
  const waitedMs = Math.max(useNow() - new Date(since), 0);
  const parts = Duration.fromMillis(waitedMs)
    .shiftTo('days', 'hours', 'minutes', 'seconds')
    .toObject();
  const largest = ['days', 'hours'].find(unit => parts[unit] > 0) ?? 'minutes';

  return (
    <Badge
      tone={waitedMs < LONG_WAIT_MS ? 'info' : 'caution'}
      label={t(`review.waiting.${largest}`, parts)}
    />
  );
};

export default WaitingBadge;
