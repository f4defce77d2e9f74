import { returnableOf } from '@ambervial/domain/sales/priceRefund';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import RefundDialog from './RefundDialog';
import ShareReceiptButton from './ShareReceiptButton';

const ReceiptActions = ({ sale }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const [isRefunding, setRefunding] = useState(false);
  const returnable = returnableOf(sale).filter(product => product.left > 0);

  return (
    <>
      {can('write', 'pos') && returnable.length > 0 && (
        <>
          <Button
            kind="secondary"
            icon="undo"
            label={t('pos.refund.open')}
            onPress={() => setRefunding(true)}
          />
          {isRefunding && (
            <RefundDialog
              key={sale.refunds.length}
              {...{ sale, returnable }}
              onClose={() => setRefunding(false)}
            />
          )}
        </>
      )}
      <ShareReceiptButton sale={sale} />
    </>
  );
};

export default ReceiptActions;
