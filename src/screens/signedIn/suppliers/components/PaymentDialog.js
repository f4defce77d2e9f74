import { useTranslation } from 'react-i18next';
import {
  useCancelSupplierPaymentMutation,
  useSupplierPaymentQuery,
} from '../../../../api/suppliers';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import DocumentDialog from '../../balances/components/DocumentDialog';
import PaymentFacts from '../../balances/components/PaymentFacts';

const PaymentDialog = dialog => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const id = dialog.line.documentId;
  const query = useSupplierPaymentQuery(id);
  const [cancel] = useCancelSupplierPaymentMutation();

  const cancelling = can('write', 'finance') && {
    title: t('suppliers.cancelPayment'),
    message: t('suppliers.cancelPaymentHint'),
    asksDrawer: query.data?.method === 'cash' && !query.data.inOpenTill,
    onSubmit: values => cancel({ ...values, id }),
  };

  return (
    <DocumentDialog {...dialog} query={query} cancelling={cancelling}>
      {payment => <PaymentFacts payment={payment} />}
    </DocumentDialog>
  );
};

export default PaymentDialog;
