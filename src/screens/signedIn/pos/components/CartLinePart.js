import { describePrice } from '@ambervial/domain/sales/lineParts';
import { grossOf } from '@ambervial/domain/sales/priceSale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stepper, Text, Touchable } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { colors, radii, space } from '../../../../styles/theme';
import { withUnbrokenStrengths } from '../../../../utils/withUnbrokenStrengths';
import PickNotes from './PickNotes';

const GAP = '\u00a0\u00a0';
// Three rows of text, so that nothing moves when the lot arrives.
const HEIGHT = 60;

/** A line's packs, or its loose units. The stepper comes first, so that no name or price can move it. */
const CartLinePart = ({ part, picks, qtyRef, isFixed, onQuantity, onSellLoose, ...stepper }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { scaled } = useLayout();
  const { currency } = useWorkspace().tenant;
  const { productId, name, field, count, isLoose } = part;
  const Words = onSellLoose ? Touchable : View;

  return (
    <Row wrap gap={3} align="flex-start">
      <View style={styles.count}>
        {isFixed ? (
          <Text bold>{format.number(count)} ×</Text>
        ) : (
          <Stepper
            {...stepper}
            ref={qtyRef}
            name={isLoose ? t('pos.loose.of', { name }) : name}
            value={count}
            onChange={wanted => onQuantity(productId, { [field]: wanted })}
          />
        )}
      </View>
      <Words style={[styles.words, { flexBasis: scaled(150) }]} onPress={onSellLoose}>
        <Text bold>
          {withUnbrokenStrengths(name)}
          {part.rxRequired && (
            <Text variant="badge" tone="info">
              {GAP + t('products.rx')}
            </Text>
          )}
          {isLoose && (
            <Text variant="badge" tone="brand">
              {GAP + t('pos.loose.badge')}
            </Text>
          )}
        </Text>
        <Row wrap gap={0} justify="space-between" style={styles.pair}>
          <Text variant="secondary">{describePrice(part, { t, format })}</Text>
          <Text bold style={styles.amount}>
            {format.money(grossOf(part, currency))}
          </Text>
        </Row>
        <Row wrap gap={0} justify="space-between" style={styles.pair}>
          <PickNotes picks={picks} isLoose={isLoose} />
          {onSellLoose && (
            <Text bold variant="secondary" tone="brand" style={styles.offer}>
              {t('pos.loose.sell')}
            </Text>
          )}
        </Row>
      </Words>
    </Row>
  );
};

const styles = StyleSheet.create({
  count: { minHeight: HEIGHT, justifyContent: 'center' },
  amount: { marginLeft: 'auto' },
  words: { flexGrow: 1, maxWidth: '100%', minHeight: HEIGHT },
  pair: { columnGap: space(2) },
  offer: {
    marginLeft: 'auto',
    paddingHorizontal: space(2),
    borderWidth: 1,
    borderRadius: radii.badge,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
});

export default CartLinePart;
