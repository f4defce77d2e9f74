import { describeQuantity, isNothing } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { useExpiredStockQuery, useWriteOffExpiredMutation } from '../../../../api/stock';
import { Banner, ConfirmButton } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const ExpiredBanner = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch, can } = useWorkspace();
  const { currentData: expired } = useExpiredStockQuery({ branchId: branch.id });
  const [writeOff] = useWriteOffExpiredMutation();

  if (!expired || isNothing(expired)) {
    return null;
  }
  const values = {
    count: expired.qty,
    quantity: describeQuantity(expired, t),
    context: expired.looseQty > 0 ? 'loose' : undefined,
    value: format.money(expired.value),
    branch: branch.name,
  };
  return (
    <Banner
      tone="caution"
      message={t('inventory.writeOff.expired', values)}
      action={
        can('write', 'inventory') && (
          <ConfirmButton
            label={t('inventory.writeOff.all')}
            title={t('inventory.writeOff.title', values)}
            message={t('inventory.writeOff.message', values)}
            confirmLabel={t('inventory.batchAction.writeOff')}
            onConfirm={() =>
              writeOff({
                branchId: branch.id,
                expectedQty: expired.qty,
                expectedLooseQty: expired.looseQty,
              })
            }
          />
        )
      }
    />
  );
};

export default ExpiredBanner;
