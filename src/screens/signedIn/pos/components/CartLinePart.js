import { describePrice } from '@ambervial/domain/sales/lineParts';
import { grossOf } from '@ambervial/domain/sales/priceSale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stepper, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { space } from '../../../../styles/theme';
import PickNotes from './PickNotes';

const GAP = '\u00a0\u00a0';
// Three rows of text, so that nothing moves when the lot arrives.
const HEIGHT = 60;

/** A line's packs, or its loose units. The stepper comes first, so that no name or price can move it. */
const CartLinePart = ({ part, picks, qtyRef, isFixed, onQuantity, children, ...stepper }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { scaled } = useLayout();
  const { currency } = useWorkspace().tenant;
  const { productId, name, field, count, isLoose } = part;

  return (
    <Row wrap gap={3} align="flex-start">
      <View style={!isFixed && styles.stepper}>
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
      <View style={[styles.words, { flexBasis: scaled(150) }]}>
        <Row wrap gap={0} align="flex-start" style={styles.pair}>
          <Text bold grow style={{ minWidth: scaled(120) }}>
            {name}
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
          <Text bold style={styles.amount}>
            {format.money(grossOf(part, currency))}
          </Text>
        </Row>
        <Row wrap gap={0} align="flex-start" style={styles.pair}>
          <View style={styles.details}>
            <Text variant="secondary">{describePrice(part, { t, format })}</Text>
            <PickNotes picks={picks} isLoose={isLoose} />
          </View>
          {children}
        </Row>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  stepper: { minHeight: HEIGHT, justifyContent: 'center' },
  amount: { marginLeft: 'auto', paddingLeft: space(1) },
  words: { flexGrow: 1, maxWidth: '100%', minHeight: HEIGHT },
  details: { maxWidth: '100%' },
  pair: { columnGap: space(1) },
});

export default CartLinePart;
