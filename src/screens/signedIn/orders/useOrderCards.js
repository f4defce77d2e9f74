import { canTake } from '@ambervial/domain/orders/orderSteps';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../api/api';
import { useOrdersInfiniteQuery } from '../../../api/orders';
import { describeOffer } from './describeOffer';
import { useOpenOrders } from './useOpenOrders';
import { useSupplyCards } from './useSupplyCards';

const LOOKS = {
  offer: { icon: 'shopping-bag', tone: 'info' },
  message: { icon: 'chat', tone: 'info' },
  pickup: { icon: 'shopping-bag', tone: 'good' },
};

/** Today's cards for orders that wait for the person and for what lately came home, and the products on order. */
export const useOrderCards = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const awaiting = useOrdersInfiniteQuery({ awaitingReply: true });
  const open = useOpenOrders();
  const supplies = useSupplyCards();

  const cardFor = ({ id, number, unread, lines, branch: { tenantName, name } }, kind) => ({
    key: `${kind}-${id}`,
    ...LOOKS[kind],
    title: t(`orders.card.${kind}`, { tenantName, number }),
    subtitle: t(`orders.card.${kind}Hint`, {
      tenantName,
      name,
      number,
      count: unread,
      change: describeOffer({ lines }, t),
    }),
    button: {
      label: t('common.view'),
      onPress: () =>
        kind === 'message'
          ? navigation.navigate('Thread', { orderId: id })
          : navigation.navigate('Order', { id }),
    },
  });
  const toAnswer = itemsOf(awaiting.data).map(order =>
    cardFor(order, canTake(order, 'accept') ? 'offer' : 'message'),
  );
  const toCollect = open.orders
    .filter(order => canTake(order, 'handOver'))
    .map(order => cardFor(order, 'pickup'));

  return {
    cards: [...toAnswer, ...toCollect, ...supplies.cards],
    orderedProductIds: open.orderedProductIds,
    queries: [awaiting, open.query, supplies.query],
  };
};
