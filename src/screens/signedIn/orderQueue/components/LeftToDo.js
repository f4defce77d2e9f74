import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../../components';
import PayBackBanner from './PayBackBanner';

/** What cancelled orders have left for the counter: money to pay back, and bags to unpack, oldest first. */
const LeftToDo = ({ toUnpack = [], toPayBack = [] }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [bag] = toUnpack;

  return (
    <>
      {toPayBack.map(order => (
        <PayBackBanner key={order.id} order={order} />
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
