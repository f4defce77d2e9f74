import { productLabel } from '@ambervial/domain/products/productLabel';
import { isNeededSoon } from '@ambervial/domain/refills/soonestFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Button, Card, Column, Row, Text } from '../../../../components';
import MedicineTile from '../../../../components/regimens/MedicineTile';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { selectLine } from '../../../../redux/slices/shopSlice';
import { describeHomeStock } from '../describeHomeStock';

/** `repeat` is the item on file that a refill would draw on. */
const OwnMedicine = ({ medicine, branchId, repeat, isOnOrder, now, onRefill }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { scaled } = useLayout();
  const isInCart = useSelector(state => Boolean(selectLine(state, branchId, medicine.productId)));
  const name = productLabel(medicine);
  const homeStock = describeHomeStock(medicine, now, t, format);

  const renderAction = () => {
    if (isInCart) {
      return <Badge tone="highlight" label={t('shop.front.inCart')} />;
    }
    return isOnOrder ? (
      <Badge tone="info" label={t('medicines.onOrder')} />
    ) : (
      <Button
        kind={isNeededSoon(medicine, now) ? 'primary' : 'secondary'}
        label={t('medicines.refill')}
        accessibleName={t('shop.front.refillNamed', { name })}
        onPress={onRefill}
      />
    );
  };

  return (
    <Card
      role="group"
      aria-label={name}
      justify="center"
      style={[styles.card, { flexBasis: scaled(400) }]}
    >
      <Row wrap justify="flex-end">
        <MedicineTile unit={medicine.unit} color={medicine.color} />
        <Column gap={0} style={[styles.words, { flexBasis: scaled(130) }]}>
          <Text variant="heading">{name}</Text>
          {homeStock && <Text>{homeStock}</Text>}
          {repeat && (
            <Text variant="secondary">
              {t(repeat.lastSuppliedAt ? 'repeats.left' : 'repeats.unused', {
                count: repeat.repeatsLeft,
              })}
            </Text>
          )}
        </Column>
        {renderAction()}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxWidth: '100%' },
  words: { flexGrow: 1, flexShrink: 1 },
});

export default OwnMedicine;
