import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner, Button } from '../../../../components';
import { selectPaidDeliveries } from '../../../../redux/slices/tillSlice';
import PayBackBanner from './PayBackBanner';

/** What cancelled orders have left for the counter: money to pay back, and bags to unpack, oldest first. */
const LeftToDo = ({ toUnpack = [] }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paid = Object.entries(useSelector(selectPaidDeliveries));
  const [bag] = toUnpack;

  return (
    <>
      {paid.map(([orderId, payments]) => (
        <PayBackBanner key={orderId} orderId={orderId} payments={payments} />
      ))}
      {bag && (
        <Banner
          tone="danger"
          message={t('orderQueue.unpack.waiting', { number: bag.number, count: toUnpack.length })}
          action={
            <Button
              kind="secondary"
              label={t('orderQueue.unpack.open')}
              onPress={() => navigation.navigate('QueuedOrder', { id: bag.id })}
            />
          }
        />
      )}
    </>
  );
};

export default LeftToDo;
