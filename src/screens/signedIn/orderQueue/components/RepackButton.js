import { useTranslation } from 'react-i18next';
import { usePickListQuery, useRepackOrderMutation } from '../../../../api/orders';
import { ConfirmButton } from '../../../../components';
import { describePick } from './describePick';

/** Confirms the pick list as it stood when the button was pressed. */
const RepackButton = ({ order: { id, number, version } }) => {
  const { t } = useTranslation();
  const [repack] = useRepackOrderMutation();
  const items = usePickListQuery(id).currentData?.items ?? [];
  const picks = items.map(({ batchId, qty, looseQty }) => ({ batchId, qty, looseQty }));
  const contents = items.map(pick => describePick(pick, t));

  return (
    <ConfirmButton
      grow
      kind="primary"
      icon="package-variant-closed"
      disabled={items.length === 0}
      label={t('orderQueue.repack.label')}
      title={t('orderQueue.repack.title', { number })}
      message={[t('orderQueue.repack.message'), ...contents].join('\n')}
      confirmLabel={t('orderQueue.repack.confirm')}
      onConfirm={() => repack({ id, version, picks })}
    />
  );
};

export default RepackButton;
