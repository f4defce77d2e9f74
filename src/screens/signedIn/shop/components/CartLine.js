import { orderableQuantity } from '@ambervial/domain/orders/orderableQuantity';
import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Column, Row, Stepper, Text } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import AvailabilityBadge from './AvailabilityBadge';
import ProductPicture from './ProductPicture';
import QuantitySteppers from './QuantitySteppers';

const CartLine = ({ cart, product, isOnOrder }) => {
  const { scaled } = useLayout();
  const { t } = useTranslation();
  const quantity = cart.quantityIn(product);
  const isUnsold = product.availability === 'unsold';
  const splitsPack = !isUnsold && quantity.looseQty > 0 && !product.sellLoose;
  const isAsPrescribed = splitsPack && Boolean(cart.repeatFor({ product, ...quantity }));
  const needsWholePacks = splitsPack && !isAsPrescribed;
  const put = next => cart.put(product, next);

  const renderControl = () => {
    if (isUnsold || isAsPrescribed) {
      return (
        <Button kind="danger" label={t('common.remove')} onPress={() => cart.remove(product)} />
      );
    }
    if (needsWholePacks) {
      return (
        <Button
          kind="secondary"
          label={t('shop.loose.takePacks')}
          onPress={() => put(orderableQuantity(quantity, product))}
        />
      );
    }
    return (
      !product.sellLoose && (
        <Stepper name={productLabel(product)} value={quantity.qty} onChange={qty => put({ qty })} />
      )
    );
  };
  const control = renderControl();

  return (
    <Column gap={2} padding={4}>
      <Row wrap gap={2}>
        <Row style={[styles.words, { flexBasis: scaled(200) }]}>
          <ProductPicture square product={product} height={44} />
          <Column grow gap={0.5}>
            <Text bold>{productLabel(product)}</Text>
            <Row wrap gap={2}>
              <Text variant="secondary">{packLabel(product)}</Text>
              {isAsPrescribed && <Text bold>{describeQuantity(quantity, t)}</Text>}
              {product.rxRequired && <Badge tone="info" label={t('products.rx')} />}
              {product.availability !== 'in_stock' && <AvailabilityBadge product={product} />}
              {needsWholePacks && <Badge tone="caution" label={t('shop.loose.ended')} />}
              {isOnOrder && <Badge tone="caution" label={t('shop.cart.alreadyOrdered')} />}
            </Row>
          </Column>
        </Row>
        <Row justify={control ? 'space-between' : 'flex-end'} style={styles.amounts}>
          {control}
          <Text bold align="right" style={styles.price}>
            {cart.priceOf({ product, ...quantity })}
          </Text>
        </Row>
      </Row>
      {product.sellLoose && !isUnsold && (
        <QuantitySteppers product={product} value={quantity} onChange={put} />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  words: { flexGrow: 100, maxWidth: '100%' },
  amounts: { flexGrow: 1, maxWidth: '100%' },
  price: { minWidth: 56 },
});

export default CartLine;
