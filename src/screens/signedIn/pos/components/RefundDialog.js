import { mayApprove } from '@ambervial/domain/sales/approvals';
import { priceRefund, returnableOf } from '@ambervial/domain/sales/priceRefund';
import { refundFormSchema } from '@ambervial/domain/schemas/till';
import { useTranslation } from 'react-i18next';
import { useRefundSaleMutation } from '../../../../api/sales';
import { ChoiceInput, Column, Field, FormDialog, Panes } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import { useMethodOptions } from '../useMethodOptions';
import ApproverFields, { NO_APPROVAL } from './ApproverFields';
import ReturnedUnits from './ReturnedUnits';

const RefundDialog = ({ sale, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const methods = useMethodOptions();
  const { tenant, membership } = useWorkspace();
  const [refundSale] = useRefundSaleMutation();
  const returnable = returnableOf(sale).filter(item => item.left > 0);
  const isOneUnit = returnable.length === 1 && returnable[0].left === 1;
  const needsPin = !mayApprove(membership.role, 'refund');

  const form = useSchemaForm({
    schema: refundFormSchema,
    defaultValues: {
      lines: isOneUnit ? [{ productId: returnable[0].productId, qty: 1 }] : [],
      method: sale.method,
      reason: '',
      approval: needsPin ? NO_APPROVAL : null,
    },
    onSubmit: async (values, { id }) => {
      const refund = await refundSale({ ...values, id, saleId: sale.id }).unwrap();
      onClose();
      toast(t('pos.refund.done', { total: format.money(refund.total) }));
    },
  });
  const { total } = priceRefund(sale, form.watch('lines'), tenant.currency);

  return (
    <FormDialog
      wide
      form={form}
      title={t('pos.refund.title', { receiptNo: sale.receiptNo })}
      submitLabel={t('pos.refund.submit', { total: format.money(total) })}
      onClose={onClose}
    >
      <Panes gap={8}>
        <Field as={ReturnedUnits} name="lines" returnable={returnable} />
        <Column gap={5}>
          <Field
            fill
            as={ChoiceInput}
            name="method"
            label={t('pos.refund.method')}
            options={methods}
          />
          <Field
            submits={!needsPin}
            name="reason"
            label={t('pos.refund.reason')}
            hint={t('pos.refund.quarantine')}
          />
          {needsPin && <ApproverFields matters={['refund']} />}
        </Column>
      </Panes>
    </FormDialog>
  );
};

export default RefundDialog;
