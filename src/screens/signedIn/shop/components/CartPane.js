import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Divider, EmptyState, Row, Scroll, Text } from '../../../../components';
import { colors } from '../../../../styles/theme';
import { useCart } from '../useCart';
import CartBar from './CartBar';
import CartLines from './CartLines';

const CartPane = ({ pharmacy }) => {
  const { t } = useTranslation();
  const cart = useCart(pharmacy);

  return (
    <Column gap={0} style={styles.pane}>
      <Row padding={4} style={styles.head}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('shop.cart.title')}
        </Text>
      </Row>
      <Divider />
      <Scroll>
        {cart.lines.length > 0 ? (
          <CartLines cart={cart} />
        ) : (
          <EmptyState icon="cart" title={t('shop.cart.empty')} message={t('shop.cart.emptyHint')} />
        )}
      </Scroll>
      {cart.lines.length > 0 && (
        <>
          <Divider />
          <Column padding={4}>
            <CartBar pharmacy={pharmacy} />
          </Column>
        </>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  pane: { width: 320, borderLeftWidth: 1, borderColor: colors.outline },
  head: { minHeight: 68 },
});

export default CartPane;
