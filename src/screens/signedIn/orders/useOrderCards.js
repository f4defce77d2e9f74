import { blockingLine, canGoOn } from '@ambervial/domain/orders/offer';
import { rejectedLines } from '@ambervial/domain/orders/suppliedLines';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../api/api';
import { useOrdersInfiniteQuery } from '../../../api/orders';
import { useOpenOrders } from '../../../hooks/useOpenOrders';
import { describeOffer } from './describeOffer';
import { namesOf } from './namesOf';
import { useSupplyCards } from './useSupplyCards';

const LOOKS = {
  rejected: { icon: 'cancel', tone: 'danger' },
  rejectedInPart: { icon: 'cancel', tone: 'danger' },
  cancelled: { icon: 'cart-remove', tone: 'danger' },
  blocked: { icon: 'file-document', tone: 'danger' },
  message: { icon: 'message-text', tone: 'info' },
  offer: { icon: 'shopping', tone: 'info' },
  pickup: { icon: 'shopping', tone: 'good' },
  pickupInPart: { icon: 'shopping', tone: 'caution' },
};

const badNewsKind = ({ status }) =>
  ['rejected', 'cancelled'].includes(status) ? status : 'rejectedInPart';

const pickupKind = order => (rejectedLines(order).length > 0 ? 'pickupInPart' : 'pickup');

/** Today's cards for orders that need the person and for what lately came home, and the products on order. */
export const useOrderCards = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attention = useOrdersInfiniteQuery({ needsAttention: true });
  const open = useOpenOrders();
  const supplies = useSupplyCards();

  const cardFor = (order, kind) => {
    const { id, number, unread, branch } = order;
    const values = {
      number,
      tenantName: branch.tenantName,
      name: branch.name,
      count: unread,
      change: describeOffer(order, t),
      products: namesOf(order.lines),
      blocking: blockingLine(order)?.name,
      rejected: namesOf(rejectedLines(order)),
    };
    return {
      key: `${kind}-${id}`,
      ...LOOKS[kind],
      title: t(`orders.card.${kind}`, values),
      subtitle: t(`orders.card.${kind}Hint`, values),
      button: {
        label: t('common.view'),
        onPress: () =>
          kind === 'message'
            ? navigation.navigate('Thread', { orderId: id })
            : navigation.navigate('Order', { id }),
      },
    };
  };
  const orders = itemsOf(attention.data);
  const withBadNews = orders.filter(order => order.unseenBadNews);
  const withMessages = orders.filter(order => order.unread > 0);
  const offers = orders.filter(order => canGoOn(order, 'accept'));
  const toCollect = open.orders.filter(
    order => canGoOn(order, 'handOver') && !withBadNews.some(({ id }) => id === order.id),
  );

  return {
    cards: [
      ...withBadNews.map(order => cardFor(order, badNewsKind(order))),
      ...open.orders.filter(blockingLine).map(order => cardFor(order, 'blocked')),
      ...withMessages.map(order => cardFor(order, 'message')),
      ...offers.map(order => cardFor(order, 'offer')),
      ...toCollect.map(order => cardFor(order, pickupKind(order))),
      ...supplies.cards,
    ],
    orderedProductIds: open.orderedProductIds,
    queries: [attention, open.query, supplies.query],
  };
};
