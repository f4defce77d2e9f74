import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDeliverOrderMutation, usePickListQuery } from '../../../../api/orders';
import { Button, ConfirmDialog, Toggle } from '../../../../components';
import { useCreditAccount } from '../../../../hooks/useCreditAccount';
import { useFormat } from '../../../../hooks/useFormat';
import { useNewId } from '../../../../hooks/useNewId';
import { usePrinter } from '../../../../hooks/usePrinter';
import {
  deliveryPaymentsEntered,
  selectDeliveryPayments,
  selectRemovedPayments,
} from '../../../../redux/slices/tillSlice';
import { onceSaved } from '../../../../utils/onceSaved';
import { describeSplit, describeTerms } from '../../cover/describeCover';
import { useSplit } from '../../cover/useSplit';
import PaidBadge from '../../pos/components/PaidBadge';
import PaymentDialog from '../../pos/components/PaymentDialog';
import CreditApprovalDialog from './CreditApprovalDialog';

const DeliveredButton = ({ order }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const entered =
    useSelector(state => selectDeliveryPayments(state, order.id)) ?? order.doorPayments;
  const removedPayments = useSelector(selectRemovedPayments)[order.id];
  const saleId = useNewId();
  const [deliver] = useDeliverOrderMutation();
  const { followPayment } = usePrinter('receipt');
  const [step, setStep] = useState();
  const [toApprove, setToApprove] = useState();
  // Only the warning sets it, so a recall that comes while the payment is open is refused.
  const [despiteRecall, setDespiteRecall] = useState(false);
  const holdsRecall = usePickListQuery(order.id).currentData?.items.some(lot => lot.recalled);
  const leave = left => () => setStep(current => (current === left ? undefined : current));
  const { cover, split, insurerPayment } = useSplit(order.patientId, {
    lines: [{ total: order.total }],
  });
  const account = useCreditAccount(order.patientId);
  const [usesCover, setUsesCover] = useState(true);
  const isInsured = usesCover && insurerPayment;

  const keep = (payments, removed) =>
    dispatch(deliveryPaymentsEntered({ orderId: order.id, payments, removed }));
  const complete = async (atTheDoor, credit) => {
    const payments = atTheDoor.concat(isInsured ? insurerPayment : []);
    const sent = deliver({
      orderId: order.id,
      id: saleId,
      payments,
      removedPayments,
      despiteRecall,
      ...credit,
    });
    await onceSaved(sent, () => {
      followPayment({ id: saleId, payments });
    });
    setStep(undefined);
  };
  const pay = atTheDoor =>
    complete(atTheDoor, { withinLimit: true }).catch(error => {
      if (!error.overLimit) {
        throw error;
      }
      setToApprove({ overLimit: error.overLimit, atTheDoor });
      setStep('approval');
    });

  return (
    <>
      <PaidBadge payments={entered} />
      {holdsRecall ? (
        <Button
          grow
          kind="danger"
          label={t('orderQueue.alreadyDelivered.button')}
          onPress={() => setStep('warning')}
        />
      ) : (
        <Button
          grow
          icon="check"
          label={t('orderQueue.delivered')}
          onPress={() => setStep('payment')}
        />
      )}
      {step === 'warning' && (
        <ConfirmDialog
          title={t('orderQueue.alreadyDelivered.title')}
          message={t('orderQueue.alreadyDelivered.message')}
          confirmLabel={t('orderQueue.alreadyDelivered.confirm')}
          onConfirm={() => {
            setDespiteRecall(true);
            setStep('payment');
          }}
          onClose={leave('warning')}
        />
      )}
      {step === 'approval' && (
        <CreditApprovalDialog
          overLimit={toApprove.overLimit}
          name={account?.fullName}
          onApprove={approval => complete(toApprove.atTheDoor, { approval })}
          onClose={() => setStep('payment')}
        />
      )}
      {step === 'payment' && (
        <PaymentDialog
          total={isInsured ? split.patient : order.total}
          cashRounding={order.cashRounding}
          account={account}
          entered={entered}
          onEnter={keep}
          onPay={pay}
          onClose={leave('payment')}
        >
          {insurerPayment && (
            <Toggle
              label={describeTerms(cover, t, format)}
              hint={describeSplit(split, t, format)}
              value={usesCover}
              onChange={setUsesCover}
            />
          )}
        </PaymentDialog>
      )}
    </>
  );
};

export default DeliveredButton;
