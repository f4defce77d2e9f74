import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../../../api/orders';
import { Button, Column, Divider, Row, Scroll, Text } from '../../../../components';
import { toast } from '../../../../utils/toast';
import { useTill } from '../useTill';
import CartLine from './CartLine';

const CartLines = () => {
  const { t } = useTranslation();
  const { cart, till } = useTill();
  const { order, lines, sentPayments } = cart;
  const customerName = useOrderQuery(order?.id, { skip: !order }).currentData?.customerName;
  const list = useRef();
  const linesSeen = useRef(0);

  const showNewLine = () => {
    if (lines.length > linesSeen.current) {
      list.current?.scrollToEnd({ animated: false });
    }
    linesSeen.current = lines.length;
  };
  const setQty = (changed, qty) =>
    till.change(cart, {
      lines: lines
        .map(line => (line === changed ? { ...line, qty } : line))
        .filter(line => line.qty > 0),
    });
  const clear = () => {
    till.close(cart);
    toast(t('pos.cart.cleared'), {
      action: { label: t('common.undo'), onPress: () => till.open(cart) },
    });
  };

  return (
    <Column grow gap={0}>
      <Row gap={4}>
        <Column grow gap={0}>
          <Text variant="heading" role="heading" aria-level={2}>
            {order ? t('pos.cart.order', { number: order.number }) : t('pos.cart.title')}
          </Text>
          {order && customerName ? <Text variant="secondary">{customerName}</Text> : null}
        </Column>
        <Button
          kind="link"
          label={t('pos.cart.clear')}
          disabled={Boolean(sentPayments)}
          onPress={clear}
        />
        <Button
          kind="link"
          label={t('pos.cart.hold')}
          onPress={() => till.change(cart, { isHeld: true })}
        />
      </Row>
      <Divider />
      <Scroll
        ref={list}
        gap={0}
        role="list"
        aria-label={t('pos.cart.title')}
        onContentSizeChange={showNewLine}
      >
        {lines.map(line => (
          <CartLine
            key={line.orderedProductId ?? line.productId}
            line={line}
            isFixed={Boolean(order || sentPayments)}
            onQty={qty => setQty(line, qty)}
          />
        ))}
      </Scroll>
    </Column>
  );
};

export default CartLines;
