import { mayApprove } from '@ambervial/domain/sales/approvals';
import { repaymentCancellationSchema } from '@ambervial/domain/schemas/credit';
import { useTranslation } from 'react-i18next';
import { useCancelRepaymentMutation, useRepaymentQuery } from '../../../../api/credit';
import { repaymentReceipt } from '../../../../api/receipts';
import { DetailRow, ReceiptButtons } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import DocumentDialog from '../../balances/components/DocumentDialog';
import PaymentFacts from '../../balances/components/PaymentFacts';
import ApproverFields, { NO_APPROVAL } from '../../pos/components/ApproverFields';

const WITH_APPROVAL = {
  schema: repaymentCancellationSchema,
  defaultValues: { approval: NO_APPROVAL },
  children: <ApproverFields matters={['cancellation']} />,
};

const RepaymentDialog = dialog => {
  const { t } = useTranslation();
  const format = useFormat();
  const { membership } = useWorkspace();
  const id = dialog.line.documentId;
  const query = useRepaymentQuery(id);
  const payment = query.currentData;
  const [cancel] = useCancelRepaymentMutation();
  const stands = Boolean(payment) && !payment.cancelledAt;

  const cancelling = stands && {
    title: t('credit.repay.cancel'),
    message: t('credit.repay.cancelHint'),
    asksDrawer: payment.method === 'cash' && !payment.inOpenTill,
    drawerLabel: t('credit.repay.fromDrawer'),
    onSubmit: values => cancel({ ...values, id }),
    ...(!mayApprove(membership.role, 'cancellation') && WITH_APPROVAL),
  };
  const receipt = stands && <ReceiptButtons receipt={repaymentReceipt(payment, t)} />;

  return (
    <DocumentDialog {...dialog} query={query} cancelling={cancelling} action={receipt}>
      {() => (
        <>
          <PaymentFacts payment={payment} />
          {stands && (
            <DetailRow
              label={t('credit.repay.owedAfter')}
              value={format.money(payment.balanceAfter)}
            />
          )}
        </>
      )}
    </DocumentDialog>
  );
};

export default RepaymentDialog;
