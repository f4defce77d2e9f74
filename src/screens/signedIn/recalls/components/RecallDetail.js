import { useTranslation } from 'react-i18next';
import { Banner, DetailRow } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import LotTrace from './LotTrace';
import RecallCustomers from './RecallCustomers';
import RecallWalkIns from './RecallWalkIns';

const RecallDetail = ({ recall }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = useWorkspace();
  const { id, productId, batchNo, reason, liftedAt } = recall;

  return (
    <>
      {liftedAt ? (
        <>
          <Banner
            tone="good"
            title={t('recalls.lift.by', { name: recall.liftedByName, date: format.date(liftedAt) })}
            message={recall.liftReason}
          />
          <DetailRow label={t('recalls.lift.recalledFor')} value={reason} />
        </>
      ) : (
        <>
          <Banner tone="caution" icon="alert-octagon" message={reason} />
          <LotTrace productId={productId} batchNo={batchNo} />
        </>
      )}
      {can('read', 'patients') && <RecallWalkIns recall={recall} />}
      {can('write', 'quarantine') && recall.notified > 0 && <RecallCustomers recallId={id} />}
    </>
  );
};

export default RecallDetail;
