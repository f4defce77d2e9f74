import { describeUnits } from '@ambervial/domain/medicines/describe';
import { daysLeft, isRefillDue, lastsToEnd } from '@ambervial/domain/medicines/refills';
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
  if (medicine.stockCount === 0) {
    return <Badge tone="danger" label={t('medicines.noneLeft')} />;
  }
  if (isRefillDue(medicine, now)) {
    return <Badge tone="caution" label={t('medicines.refillDue')} />;
  }
  if (medicine.schedule === 'as_needed' || lastsToEnd(medicine, now)) {
    return <Badge label={describeUnits(medicine.stockCount, medicine.unit, t, format)} />;
  }
  return <Badge label={t('medicines.daysLeft', { count: Math.floor(daysLeft(medicine, now)) })} />;
};

export default StockBadge;
