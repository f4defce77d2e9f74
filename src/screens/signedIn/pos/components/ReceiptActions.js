import { movableShares } from '@ambervial/domain/insurance/movableShares';
import { returnableOf } from '@ambervial/domain/sales/priceRefund';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saleReceipt } from '../../../../api/receipts';
import { Button, ReceiptButtons } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import MoveShareDialog from '../../insurers/components/MoveShareDialog';
import RefundDialog from './RefundDialog';

const ReceiptActions = ({ sale }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  // A dialog keeps the sale as it was, so that a write whose reply was lost can be sent again unchanged.
  const [toRefund, setToRefund] = useState();
  const [toMove, setToMove] = useState();

  return (
    <>
      {can('write', 'finance') && movableShares(sale).length > 0 && (
        <Button
          kind="secondary"
          icon="swap-horizontal"
          label={t('insurers.move.open')}
          onPress={() => setToMove(sale)}
        />
      )}
      {toMove && <MoveShareDialog sale={toMove} onClose={() => setToMove(undefined)} />}
      {can('write', 'pos') && returnableOf(sale).length > 0 && (
        <Button
          kind="secondary"
          icon="undo"
          label={t('refunds.open')}
          onPress={() => setToRefund(sale)}
        />
      )}
      {toRefund && <RefundDialog sale={toRefund} onClose={() => setToRefund(undefined)} />}
      <ReceiptButtons receipt={saleReceipt(sale, t)} />
    </>
  );
};

export default ReceiptActions;
