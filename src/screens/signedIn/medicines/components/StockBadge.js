import {
  daysLeft,
  isDiscardDue,
  isDiscardFirst,
  isRefillDue,
  lastsToEnd,
} from '@ambervial/domain/medicines/refills';
import { isCurrent, startsLater } from '@ambervial/domain/medicines/schedule';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useOpenOrders } from '../../../../hooks/useOpenOrders';

const StockBadge = ({ medicine, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { orderedProductIds } = useOpenOrders();

  if (!isCurrent(medicine, now)) {
    return <Badge label={t(medicine.active ? 'medicines.finished' : 'medicines.stopped')} />;
  }
  if (orderedProductIds.includes(medicine.productId)) {
    return <Badge tone="info" label={t('medicines.onOrder')} />;
  }
  if (startsLater(medicine, now) && !isRefillDue(medicine, now)) {
    return <Badge label={t('medicines.startsLater')} />;
  }
  if (medicine.stockCount === 0 && !lastsToEnd(medicine, now)) {
    return <Badge tone="danger" label={t('medicines.noneLeft')} />;
  }
  if (isRefillDue(medicine, now)) {
    return <Badge tone="caution" label={t('medicines.refillDue')} />;
  }
  if (isDiscardFirst(medicine, now)) {
    const label = t('medicines.discard.on', { date: format.dayMonth(medicine.discardOn) });
    return <Badge tone={isDiscardDue(medicine, now) ? 'caution' : 'muted'} label={label} />;
  }
  if (lastsToEnd(medicine, now)) {
    return <Badge tone="good" label={t('medicines.lastsCourse')} />;
  }
  const days = daysLeft(medicine, now);
  return days !== null && <Badge label={t('medicines.daysLeft', { count: Math.floor(days) })} />;
};

export default StockBadge;
