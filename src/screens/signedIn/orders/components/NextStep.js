import { blockingLine } from '@ambervial/domain/orders/offer';
import { isOpen } from '@ambervial/domain/orders/orderSteps';
import { rejectedLines, suppliedLines } from '@ambervial/domain/orders/suppliedLines';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { STATUS_LOOKS } from '../../../../components/orders/statusLooks';
import { useFormat } from '../../../../hooks/useFormat';
import { namesOf } from '../namesOf';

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
  const blocking = blockingLine(order);
  const rejected = rejectedLines(order);

  if (blocking) {
    return (
      <Banner tone="danger" message={t('orders.refusal.orderAgain', { name: blocking.name })} />
    );
  }
  return (
    <>
      {isOpen(order) && rejected.length > 0 && (
        <Banner
          {...STATUS_LOOKS.rejected}
          title={t('orders.card.rejectedInPart', { rejected: namesOf(rejected) })}
          message={t('orders.reasonBelow')}
        />
      )}
      <Banner
        {...STATUS_LOOKS[order.status]}
        title={t(`orders.next.${situation}.title`)}
        message={t(`orders.next.${situation}.hint`, {
          number: order.number,
          deadline: order.lapsesAt && format.dateTime(order.lapsesAt),
        })}
      />
    </>
  );
};

export default NextStep;
