import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Column, Row, Stepper, Text } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { useOpenOrders } from '../../../../hooks/useOpenOrders';
import AvailabilityBadge from './AvailabilityBadge';

const CartLines = ({ cart }) => {
  const { scaled } = useLayout();
  const { t } = useTranslation();
  const { orderedProductIds } = useOpenOrders();

  return (
    <Card divided>
      {cart.lines.map(({ product, qty }) => (
        <Row key={product.id} wrap gap={2} padding={4}>
          <Column gap={1} style={[styles.words, { flexBasis: scaled(140) }]}>
            <Text bold>{productLabel(product)}</Text>
            <Row wrap gap={2}>
              <Text variant="secondary">{packLabel(product)}</Text>
              {product.rxRequired && <Badge tone="info" label={t('products.rx')} />}
              {product.availability !== 'in_stock' && <AvailabilityBadge product={product} />}
              {orderedProductIds.includes(product.id) && (
                <Badge tone="caution" label={t('shop.cart.alreadyOrdered')} />
              )}
            </Row>
          </Column>
          <Row justify="space-between" style={styles.amounts}>
            {product.availability === 'unsold' ? (
              <Button
                kind="danger"
                label={t('common.remove')}
                onPress={() => cart.put(product, 0)}
              />
            ) : (
              <Stepper
                name={productLabel(product)}
                value={qty}
                onChange={next => cart.put(product, next)}
              />
            )}
            <Text bold align="right" style={styles.price}>
              {cart.priceOf([{ product, qty }])}
            </Text>
          </Row>
        </Row>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  words: { flexGrow: 100, maxWidth: '100%' },
  amounts: { flexGrow: 1, maxWidth: '100%' },
  price: { minWidth: 56 },
});

export default CartLines;
