import { canTake } from '@ambervial/domain/orders/orderSteps';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../api/api';
import { useOrdersInfiniteQuery } from '../../../api/orders';
import { useOpenOrders } from './useOpenOrders';
import { useSupplyCards } from './useSupplyCards';

/** Today's cards for orders that await a reply and for what lately came home, and the products already on order. */
export const useOrderCards = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const awaiting = useOrdersInfiniteQuery({ awaitingReply: true });
  const open = useOpenOrders();
  const supplies = useSupplyCards();

  const replyCard = order => {
    const { id, number, unread, branch } = order;
    const isOffer = canTake(order, 'accept');
    return {
      key: `order-${id}`,
      icon: isOffer ? 'shopping-bag' : 'chat',
      tone: 'info',
      title: t(isOffer ? 'orders.card.offer' : 'orders.card.message', { replace: branch }),
      subtitle: t(isOffer ? 'orders.card.offerHint' : 'orders.card.messageHint', {
        number,
        count: unread,
      }),
      button: {
        label: t('common.view'),
        onPress: () =>
          isOffer
            ? navigation.navigate('Order', { id })
            : navigation.navigate('Thread', { orderId: id }),
      },
    };
  };

  return {
    cards: [...itemsOf(awaiting.data).map(replyCard), ...supplies.cards],
    orderedProductIds: open.orderedProductIds,
    isLoading: awaiting.isLoading || open.isLoading || supplies.isLoading,
  };
};
