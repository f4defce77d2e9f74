import { isForSomeoneElse } from '@ambervial/domain/orders/recipient';
import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../../api/orders';
import { QueryView, Screen, Scroll } from '../../../components';
import MessageButton from '../../../components/orders/MessageButton';
import UnreadBanner from '../../../components/orders/UnreadBanner';
import BesidePaper from './components/BesidePaper';
import Decisions from './components/Decisions';
import NextReviewButton from './components/NextReviewButton';

const describeCustomer = (order, t) => {
  if (isForSomeoneElse(order)) {
    return t('repeats.review.forSomeoneElse');
  }
  return order.customerAge === null
    ? t('review.noAge')
    : t('review.age', { count: order.customerAge });
};

/** The prescription stays in view while the lines to decide scroll beside or under it. */
const OrderReviewScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useOrderQuery(route.params.id);
  const order = query.currentData;
  const mustReadFirst = order?.status === 'in_review' && order.unread > 0;

  const frame = order && {
    title: order.customerName ?? t('orderQueue.unnamed'),
    subtitle: describeCustomer(order, t),
    action: !mustReadFirst && <MessageButton order={order} />,
    footer: order.status !== 'in_review' && <NextReviewButton after={order} />,
  };

  return (
    <Screen fixed title={t('review.title')} {...frame}>
      <QueryView query={query}>
        {() => (
          <BesidePaper key={order.id} order={order}>
            {mustReadFirst && <UnreadBanner order={order} />}
            <Scroll gap={3}>
              <Decisions order={order} />
            </Scroll>
          </BesidePaper>
        )}
      </QueryView>
    </Screen>
  );
};

export default OrderReviewScreen;
