import { daysLeft, isDiscardFirst } from '@ambervial/domain/medicines/refills';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { runningLow } from '@ambervial/domain/refills/runningLow';
import { describeUnits } from '@ambervial/domain/regimens/describe';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useRefillsQuery } from '../../../../api/refills';
import { Button, Card, ListRow, Section } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useNow } from '../../../../hooks/useNow';
import { useOpenOrders } from '../../../../hooks/useOpenOrders';
import { fillCart } from '../../../../redux/cartActions';
import { useMedicines } from '../../medicines/useMedicines';

/** Offers the other medicines that run out soon, to save a second trip. */
const RunningLow = ({ pharmacy, cart }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { medicines } = useMedicines();
  const { orderedProductIds } = useOpenOrders();
  const { data: refills = [] } = useRefillsQuery();
  const now = useNow();
  const offered = runningLow(
    medicines,
    [...cart.lines.map(line => line.product.id), ...orderedProductIds],
    now,
  );

  const reasonFor = medicine => {
    if (isDiscardFirst(medicine, now)) {
      return t('medicines.discard.on', { date: format.dayMonth(medicine.discardOn) });
    }
    return medicine.schedule === 'as_needed'
      ? t('medicines.unitsLeft', {
          stock: describeUnits(medicine.stockCount, medicine.unit, t, format),
        })
      : t('medicines.daysLeft', { count: Math.floor(daysLeft(medicine, now)) });
  };

  const add = async medicine => {
    const refill = refills.find(({ medicineId }) => medicineId === medicine.id);
    const added = refill ? await dispatch(fillCart(pharmacy.id, [refill])) : [];
    if (added.length === 0) {
      navigation.navigate('Refill', { medicineId: medicine.id, rematch: true });
    }
  };

  return (
    offered.length > 0 && (
      <Section title={t('shop.refill.others')}>
        <Card divided>
          {offered.map(medicine => (
            <ListRow
              key={medicine.id}
              title={productLabel(medicine)}
              subtitle={reasonFor(medicine)}
              action={
                <Button
                  kind="secondary"
                  icon="plus"
                  label={t('common.add')}
                  accessibleName={t('shop.refill.addOther', { name: productLabel(medicine) })}
                  onPress={() => add(medicine)}
                />
              }
            />
          ))}
        </Card>
      </Section>
    )
  );
};

export default RunningLow;
