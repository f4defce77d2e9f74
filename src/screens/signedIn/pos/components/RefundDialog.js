import { mayApprove } from '@ambervial/domain/sales/approvals';
import { roundedTotalOf } from '@ambervial/domain/sales/cashRounding';
import { leftToPayBack, payBack } from '@ambervial/domain/sales/payBack';
import { priceRefund, returnableOf } from '@ambervial/domain/sales/priceRefund';
import { isCardOrWallet } from '@ambervial/domain/sales/shareRefund';
import { refundFormSchema } from '@ambervial/domain/schemas/till';
import { useTranslation } from 'react-i18next';
import { useRefundSaleMutation } from '../../../../api/sales';
import { Column, Field, FormDialog, Panes, Toggle } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { usePrinter } from '../../../../hooks/usePrinter';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import ApproverFields, { NO_APPROVAL } from './ApproverFields';
import RefundShares from './RefundShares';
import ReturnedUnits from './ReturnedUnits';

const RefundDialog = ({ sale, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { tenant, membership } = useWorkspace();
  const [refundSale] = useRefundSaleMutation();
  const { followPayment } = usePrinter('receipt');
  const returnable = returnableOf(sale);
  const refundable = leftToPayBack(sale, tenant.currency);
  const offersCash = refundable.some(
    payment => isCardOrWallet(payment) && Number(payment.left) > 0,
  );
  const isOneUnit = returnable.length === 1 && returnable[0].qty + returnable[0].looseQty === 1;
  const needsPin = !mayApprove(membership.role, 'refund');

  const form = useSchemaForm({
    schema: refundFormSchema,
    defaultValues: {
      lines: isOneUnit ? returnable : [],
      inCash: false,
      reason: '',
      approval: needsPin ? NO_APPROVAL : null,
    },
    onSubmit: async (values, { id }) => {
      const refund = await refundSale({ ...values, id, saleId: sale.id }).unwrap();
      onClose();
      followPayment(refund);
      const toDo = refund.payments.map(({ method, amount }) =>
        t(`refunds.toDo.${method}`, { amount: format.money(amount) }),
      );
      toast([t('refunds.done'), ...toDo].join(' '));
    },
  });
  const { total, lines } = priceRefund(sale, form.watch('lines'), tenant.currency);
  const { payments, rounding } = payBack(
    sale,
    { total, lines, inCash: form.watch('inCash') },
    tenant.currency,
  );

  return (
    <FormDialog
      wide
      form={form}
      title={t('refunds.title', { receiptNo: sale.receiptNo })}
      submitLabel={t('refunds.submit', {
        total: format.money(roundedTotalOf({ total, rounding })),
      })}
      onClose={onClose}
    >
      <Panes gap={8}>
        <Column gap={5}>
          <Field as={ReturnedUnits} name="lines" returnable={returnable} />
          <Field
            submits={!needsPin}
            name="reason"
            label={t('refunds.reason')}
            hint={t('refunds.quarantine')}
          />
        </Column>
        <Column gap={5}>
          <RefundShares refundable={refundable} payments={payments} rounding={rounding} />
          {offersCash && (
            <Field
              as={Toggle}
              name="inCash"
              label={t('refunds.inCash')}
              hint={t('refunds.inCashHint')}
            />
          )}
          {needsPin && <ApproverFields matters={['refund']} />}
        </Column>
      </Panes>
    </FormDialog>
  );
};

export default RefundDialog;
