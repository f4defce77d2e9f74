import { useTranslation } from 'react-i18next';
import { usePickListQuery, useUnpackOrderMutation } from '../../../../api/orders';
import { Banner, ConfirmButton } from '../../../../components';
import { describePick } from './describePick';
import PickList from './PickList';

const Unpacking = ({ order: { id, number } }) => {
  const { t } = useTranslation();
  const [unpack] = useUnpackOrderMutation();
  const takeOut = usePickListQuery(id).currentData?.takeOut;
  const contents = (takeOut ?? []).map(pick => describePick(pick, t));

  return (
    <>
      <Banner tone="danger" message={t('orderQueue.unpack.why')} />
      <PickList orderId={id} />
      <ConfirmButton
        kind="primary"
        icon="check"
        disabled={!takeOut}
        label={t('orderQueue.unpack.confirm')}
        title={t('orderQueue.unpack.title', { number })}
        message={[t('orderQueue.unpack.message'), ...contents].join('\n')}
        confirmLabel={t('orderQueue.unpack.setAside')}
        onConfirm={() => unpack({ id })}
      />
    </>
  );
};

export default Unpacking;
