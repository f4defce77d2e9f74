import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../../../api/orders';
import { Button, Column, Divider, Row, Scroll, Text } from '../../../../components';
import { toast } from '../../../../utils/toast';
import { useTill } from '../useTill';
import CartLine from './CartLine';

const CartLines = ({ listRef }) => {
  const { t } = useTranslation();
  const { cart, till } = useTill();
  const { order, lines, sentPayments } = cart;
  const customerName = useOrderQuery(order?.id, { skip: !order }).currentData?.customerName;
  const linesSeen = useRef(0);

  const showNewLine = () => {
    if (lines.length > linesSeen.current) {
      listRef.current?.scrollToEnd({ animated: false });
    }
    linesSeen.current = lines.length;
  };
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
        ref={listRef}
        gap={0}
        role="list"
        aria-label={t('pos.cart.title')}
        onContentSizeChange={showNewLine}
      >
        {lines.map(line => (
          <CartLine
            key={line.productId}
            line={line}
            isFixed={Boolean(order || sentPayments)}
            isChecked={Boolean(order && line.scanned)}
            onQty={till.setQty}
          />
        ))}
      </Scroll>
    </Column>
  );
};

export default CartLines;
