import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Text } from '../../../../components';

const CartTotal = ({ cart, label }) => {
  const { t } = useTranslation();

  return (
    <Column accessible gap={0} style={styles.total}>
      <Text variant="secondary">{label ?? t('shop.cart.total', { count: cart.lines.length })}</Text>
      <Text variant="title">{cart.priceOf(cart.lines)}</Text>
    </Column>
  );
};

const styles = StyleSheet.create({
  total: { flexGrow: 1 },
});

export default CartTotal;
