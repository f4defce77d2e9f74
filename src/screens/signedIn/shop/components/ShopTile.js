import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { describeQuantity, quantityOf } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Card, Column, IconButton, Row, Text, Touchable } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { selectLine } from '../../../../redux/slices/shopSlice';
import { colors, radii, space } from '../../../../styles/theme';
import AvailabilityBadge from './AvailabilityBadge';
import ProductPicture from './ProductPicture';

const ShopTile = ({ product, pharmacy, onOpen, onAdd }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const line = useSelector(state => selectLine(state, pharmacy.id, product.id));
  const name = productLabel(product);
  const holding = line && t('shop.cart.holds', { qty: describeQuantity(quantityOf(line), t) });

  return (
    <Card padding={0} gap={0} style={styles.grow}>
      <Touchable style={styles.grow} onPress={() => onOpen(product)}>
        <ProductPicture product={product} height={112} style={styles.picture} />
        <Column gap={0} style={styles.words}>
          <Text bold>{name}</Text>
          <Row gap={2}>
            <Text variant="secondary">{packLabel(product)}</Text>
            {product.rxRequired && <Badge tone="info" label={t('products.rx')} />}
          </Row>
        </Column>
        {/* Over the picture, so that + stays under the finger as they change. */}
        <Row wrap gap={1} justify="space-between" style={styles.badges}>
          {holding ? (
            <Badge tone="highlight" label={holding} />
          ) : (
            product.wasBought && <Badge tone="plain" label={t('shop.front.boughtBefore')} />
          )}
          {product.availability !== 'in_stock' && <AvailabilityBadge product={product} />}
        </Row>
      </Touchable>
      <Row wrap gap={2} justify="flex-end" style={styles.foot}>
        <Text variant="heading" style={styles.grow}>
          {format.money(product.price, pharmacy.currency)}
        </Text>
        {onAdd && (
          <IconButton
            repeats
            icon="plus"
            label={t('shop.cart.addNamed', { name })}
            onPress={() => onAdd(product)}
            style={styles.add}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  picture: { borderRadius: 0, paddingTop: space(4) },
  words: { paddingHorizontal: space(3), paddingTop: space(2) },
  badges: { position: 'absolute', top: space(1.5), left: space(1.5), right: space(1.5) },
  foot: { padding: space(3), paddingTop: space(1) },
  add: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.fieldBorder },
});

export default ShopTile;
