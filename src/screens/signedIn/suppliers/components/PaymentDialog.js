import { useTranslation } from 'react-i18next';
import {
  useCancelSupplierPaymentMutation,
  useSupplierPaymentQuery,
} from '../../../../api/suppliers';
import { DetailRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import DocumentDialog from '../../balances/components/DocumentDialog';

const PaymentDialog = dialog => {
  const { t } = useTranslation();
  const format = useFormat();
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
      {payment => (
        <>
          <Text variant="figure">{format.money(payment.amount)}</Text>
          <DetailRow
            label={t('finance.field.method')}
            value={t(`terms.method.${payment.method}`)}
          />
          <DetailRow label={t('finance.paidOn')} value={format.date(payment.businessDate)} />
          <DetailRow label={t('finance.field.staffName')} value={payment.staffName} />
          {payment.note && <DetailRow label={t('finance.field.note')} value={payment.note} />}
        </>
      )}
    </DocumentDialog>
  );
};

export default PaymentDialog;
