import { isCounted } from '@ambervial/domain/medicines/homeStock';
import { isDiscardDue, isRefillDue, runsOutOn } from '@ambervial/domain/medicines/refills';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, DetailRow, Row } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useOpenOrders } from '../../../../hooks/useOpenOrders';
import AddStockDialog from './AddStockDialog';
import OpenedDialog from './OpenedDialog';

const HomeStock = ({ medicine, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState();
  const close = () => setDialog(undefined);
  const isOnOrder = useOpenOrders().orderedProductIds.includes(medicine.productId);
  const runsOut = runsOutOn(medicine, now);
  const isDue = isRefillDue(medicine, now) || isDiscardDue(medicine, now);
  const { discardOn } = medicine;

  return (
    <Column>
      {runsOut && <DetailRow label={t('medicines.runsOut')} value={format.date(runsOut)} />}
      {discardOn && (
        <DetailRow label={t('medicines.discard.label')} value={format.date(discardOn)} />
      )}
      <Row wrap>
        {isCounted(medicine) && (
          <Button
            grow
            kind="secondary"
            icon="plus"
            label={t('medicines.addStock')}
            onPress={() => setDialog('add')}
          />
        )}
        {discardOn && (
          <Button
            grow
            kind="secondary"
            label={t('medicines.discard.opened')}
            onPress={() => setDialog('opened')}
          />
        )}
        <Button
          grow
          kind={isDue && !isOnOrder ? 'primary' : 'secondary'}
          icon="autorenew"
          label={t('medicines.refill')}
          onPress={() => navigation.navigate('Refill', { medicineId: medicine.id })}
        />
      </Row>
      {dialog === 'add' && <AddStockDialog medicine={medicine} onClose={close} />}
      {dialog === 'opened' && <OpenedDialog medicine={medicine} onClose={close} />}
    </Column>
  );
};

export default HomeStock;
