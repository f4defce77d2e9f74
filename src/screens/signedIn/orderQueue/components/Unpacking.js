import { useTranslation } from 'react-i18next';
import { useUnpackOrderMutation } from '../../../../api/orders';
import { Banner, Button } from '../../../../components';
import PickList from './PickList';

const Unpacking = ({ orderId }) => {
  const { t } = useTranslation();
  const [unpack] = useUnpackOrderMutation();

  return (
    <>
      <Banner tone="danger" message={t('orderQueue.unpack.why')} />
      <PickList orderId={orderId} />
      <Button
        icon="check"
        label={t('orderQueue.unpack.confirm')}
        onPress={() => unpack({ id: orderId }).unwrap()}
      />
    </>
  );
};

export default Unpacking;
