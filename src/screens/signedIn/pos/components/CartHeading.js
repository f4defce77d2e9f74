import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../../../api/orders';
import { Button, Column, Row, Text } from '../../../../components';
import { toast } from '../../../../utils/toast';
import { useTill } from '../useTill';

const CartHeading = ({ order, isSent }) => {
  const { t } = useTranslation();
  const till = useTill();
  const customerName = useOrderQuery(order?.id, { skip: !order }).currentData?.customerName;

  const clear = () => {
    const cart = till.openCart();
    till.close(cart);
    toast(t('pos.cart.cleared'), {
      action: { label: t('common.undo'), onPress: () => till.open(cart) },
    });
  };

  return (
    <Row gap={4}>
      <Column grow gap={0}>
        <Text variant="heading" role="heading" aria-level={2}>
          {order ? t('pos.cart.order', { number: order.number }) : t('pos.cart.title')}
        </Text>
        {order && customerName ? <Text variant="secondary">{customerName}</Text> : null}
      </Column>
      <Button kind="link" label={t('pos.cart.clear')} disabled={isSent} onPress={clear} />
      <Button
        kind="link"
        label={t('pos.cart.hold')}
        onPress={() => till.change(till.openCart(), { isHeld: true })}
      />
    </Row>
  );
};

export default memo(CartHeading);
