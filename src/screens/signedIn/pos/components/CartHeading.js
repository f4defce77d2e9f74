import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrderQuery } from '../../../../api/orders';
import { Button, Column, Row, Text } from '../../../../components';
import { space } from '../../../../styles/theme';
import { useTill } from '../useTill';
import ClearButton from './ClearButton';

const CartHeading = ({ order, isSent }) => {
  const { t } = useTranslation();
  const till = useTill();
  const customerName = useOrderQuery(order?.id, { skip: !order }).currentData?.customerName;

  return (
    <Row gap={4}>
      <Column grow gap={0} style={styles.words}>
        <Text variant="heading" role="heading" aria-level={2}>
          {order ? t('pos.cart.order', { number: order.number }) : t('pos.cart.title')}
        </Text>
        {order && customerName ? <Text variant="secondary">{customerName}</Text> : null}
      </Column>
      <ClearButton disabled={isSent} />
      <Button
        kind="link"
        label={t('pos.cart.hold')}
        onPress={() => till.change(till.openCart(), { isHeld: true })}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  words: { paddingVertical: space(2) },
});

export default memo(CartHeading);
