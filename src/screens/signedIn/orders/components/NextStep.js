import { suppliedLines } from '@ambervial/domain/orders/suppliedLines';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { STATUS_LOOKS } from '../../../../components/orders/statusLooks';
import { useFormat } from '../../../../hooks/useFormat';

const situationOf = order => {
  if (order.status === 'ready') {
    return order.fulfilment;
  }
  return order.status === 'partially_available' && suppliedLines(order).length === 0
    ? 'unavailable'
    : order.status;
};

/** Says where an order stands and what happens next. */
const NextStep = ({ order }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const situation = situationOf(order);

  return (
    <Banner
      {...STATUS_LOOKS[order.status]}
      title={t(`orders.next.${situation}.title`)}
      message={t(`orders.next.${situation}.hint`, {
        number: order.number,
        deadline: order.lapsesAt && format.dateTime(order.lapsesAt),
      })}
    />
  );
};

export default NextStep;
