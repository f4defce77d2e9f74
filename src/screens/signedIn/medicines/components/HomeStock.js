import { describeUnits } from '@ambervial/domain/medicines/describe';
import { daysLeft, isRefillDue, isSteady, lastsToEnd } from '@ambervial/domain/medicines/refills';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, Stat } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useOpenOrders } from '../../../../hooks/useOpenOrders';
import AddStockDialog from './AddStockDialog';

const HomeStock = ({ medicine, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isAdding, setAdding] = useState(false);
  const isOnOrder = useOpenOrders().orderedProductIds.includes(medicine.productId);
  const days = daysLeft(medicine, now);
  const isDue = isRefillDue(medicine, now);

  const outlook = () => {
    if (lastsToEnd(medicine, now)) {
      return { label: t('medicines.enoughFor'), value: t('medicines.wholeCourse') };
    }
    return isSteady(medicine, now)
      ? { label: t('medicines.enoughFor'), value: t('medicines.days', { count: Math.floor(days) }) }
      : { label: t('medicines.moreNeeded'), value: t('medicines.inDays', { count: days }) };
  };

  return (
    <Column>
      <Row wrap align="stretch">
        <Stat
          label={t('medicines.atHome')}
          value={describeUnits(medicine.stockCount, medicine.unit, t, format)}
        />
        {days !== null && <Stat tone={isDue ? 'caution' : undefined} {...outlook()} />}
      </Row>
      <Row wrap>
        <Button
          grow
          kind="secondary"
          icon="plus"
          label={t('medicines.addStock')}
          onPress={() => setAdding(true)}
        />
        <Button
          grow
          kind={isDue && !isOnOrder ? 'primary' : 'secondary'}
          icon="autorenew"
          label={t('medicines.refill')}
          onPress={() => navigation.navigate('Refill', { medicineId: medicine.id })}
        />
      </Row>
      {isAdding && <AddStockDialog medicine={medicine} onClose={() => setAdding(false)} />}
    </Column>
  );
};

export default HomeStock;
