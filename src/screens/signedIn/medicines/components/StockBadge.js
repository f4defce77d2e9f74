import { describeUnits } from '@ambervial/domain/medicines/describe';
import { daysLeft, isRefillDue } from '@ambervial/domain/medicines/refills';
import { isCurrent } from '@ambervial/domain/medicines/schedule';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useOpenOrders } from '../../orders/useOpenOrders';

const StockBadge = ({ medicine, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { orderedProductIds } = useOpenOrders();
  const days = daysLeft(medicine);

  if (!isCurrent(medicine, now)) {
    return <Badge label={t(medicine.active ? 'medicines.finished' : 'medicines.stopped')} />;
  }
  if (orderedProductIds.includes(medicine.productId)) {
    return <Badge tone="info" label={t('medicines.onOrder')} />;
  }
  if (medicine.stockCount === 0) {
    return <Badge tone="danger" label={t('medicines.noneLeft')} />;
  }
  if (isRefillDue(medicine, now)) {
    return <Badge tone="caution" label={t('medicines.refillDue')} />;
  }
  return (
    <Badge
      label={
        days === null
          ? describeUnits(medicine.stockCount, medicine.unit, t, format)
          : t('medicines.daysLeft', { count: Math.floor(days) })
      }
    />
  );
};

export default StockBadge;
