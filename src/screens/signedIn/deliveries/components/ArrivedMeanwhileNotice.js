import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import OrderChangedNotice from './OrderChangedNotice';

const MOST_NAMED = 3;

/** Says what a colleague booked on an order since it was `seen`. */
const ArrivedMeanwhileNotice = ({ seen, order, onPress }) => {
  const { t } = useTranslation();
  const arrivals = order.lines
    .map((line, index) => ({
      name: productLabel(line),
      units: line.received - seen.lines[index].received,
    }))
    .filter(({ units }) => units > 0)
    .map(arrival => t('procurement.meanwhile.arrival', arrival));
  const named = arrivals.length > MOST_NAMED ? [...arrivals.slice(0, MOST_NAMED), '…'] : arrivals;

  return (
    <OrderChangedNotice
      order={order}
      step="receive"
      message={
        named.length > 0
          ? t('procurement.meanwhile.received', { arrivals: named.join(', ') })
          : t('procurement.meanwhile.corrected')
      }
      actionLabel={t('procurement.meanwhile.another')}
      onPress={onPress}
    />
  );
};

export default ArrivedMeanwhileNotice;
