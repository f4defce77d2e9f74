import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Text } from '../../../../components';
import TotalNote from '../../../../components/orders/TotalNote';
import { useFormat } from '../../../../hooks/useFormat';

const CartTotal = ({ cart, label }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { totals } = cart;

  return (
    <Column accessible gap={0} style={styles.total}>
      <Text variant="secondary">{label ?? t('shop.cart.total', { count: cart.lines.length })}</Text>
      <Text variant="title">{format.money(totals.total, totals.currency)}</Text>
      <TotalNote totals={totals} />
    </Column>
  );
};

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexShrink: 1 },
});

export default CartTotal;
