import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii, space } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Badge from './Badge';
import Text from './Text';

const STATUS_HEIGHT = 24;

/**
 * A product in a PagedGrid. `price` is ready to show, and `status` is an element that tells of its stock.
 * With `keepsRoomForStatus`, one that comes late moves nothing.
 */
const ProductTile = ({ product, price, status, keepsRoomForStatus, ...props }) => {
  const { t } = useTranslation();
  const { scaled } = useLayout();

  return (
    <Touchable style={styles.tile} {...props}>
      <Column gap={1}>
        <Text bold>{productLabel(product)}</Text>
        <Row gap={2}>
          <Text variant="secondary">{packLabel(product)}</Text>
          {product.rxRequired && <Badge tone="info" label={t('products.rx')} />}
        </Row>
      </Column>
      <Row wrap gap={1} justify="space-between" style={styles.foot}>
        <Text variant="heading">{price}</Text>
        {keepsRoomForStatus ? (
          <Row style={[styles.ownLine, { minHeight: scaled(STATUS_HEIGHT) }]}>{status}</Row>
        ) : (
          status
        )}
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space(3),
    minHeight: 136,
    padding: space(4),
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  ownLine: { width: '100%' },
  foot: { columnGap: space(3) },
});

export default ProductTile;
