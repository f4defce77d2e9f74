import { sumOf, toMoney } from '@ambervial/domain/money';
import { supplierPaymentSchema } from '@ambervial/domain/schemas/suppliers';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useOpenInvoicesInfiniteQuery, usePaySupplierMutation } from '../../../../api/suppliers';
import { ChoiceInput, Field, FormDialog, MoneyInput } from '../../../../components';
import { useCashDrawer } from '../../../../hooks/useCashDrawer';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import BranchField from '../../balances/components/BranchField';
import PayOutFields from '../../balances/components/PayOutFields';
import { useSeenBalance } from '../../balances/useSeenBalance';
import { invoiceTitle } from '../invoiceTitle';

/** Records a payment, which starts as all that is open on an `invoice`, if one is given. */
const PayDialog = ({ supplier, invoice, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { tenant, branch } = useWorkspace();
  const invoices = itemsOf(useOpenInvoicesInfiniteQuery({ supplierId: supplier.id }).data);
  const [paySupplier] = usePaySupplierMutation();
  const [seenBalance, pay] = useSeenBalance(supplier.balance, paySupplier);
  const openDrawer = useCashDrawer();
  const form = useSchemaForm({
    schema: supplierPaymentSchema,
    defaultValues: {
      supplierId: supplier.id,
      branchId: invoice?.branchId ?? branch.id,
      deliveryIds: invoice ? [invoice.id] : [],
      amount: invoice?.openAmount ?? '',
      method: null,
      fromDrawer: true,
      date: useToday(),
      reference: '',
    },
    onSubmit: async payment => {
      await pay(payment);
      openDrawer(payment);
      toast(t('suppliers.paid'));
      onClose();
    },
  });
  const [amount, deliveryIds] = form.watch(['amount', 'deliveryIds']);
  const owed = { amount: format.money(Math.max(seenBalance, 0)) };

  const choose = ids => {
    const chosen = invoices
      .filter(({ id }) => ids.includes(id))
      .map(({ openAmount }) => openAmount);
    form.setValue('deliveryIds', ids);
    form.setValue('amount', chosen.length > 0 ? toMoney(sumOf(chosen), tenant.currency) : '');
  };

  return (
    <FormDialog
      form={form}
      title={t('suppliers.payTitle', { name: supplier.name })}
      submitLabel={t('suppliers.recordPayment')}
      onClose={onClose}
    >
      {invoices.length > 0 && (
        <ChoiceInput
          multiple
          scroll
          label={t('suppliers.forInvoices')}
          hint={t('suppliers.forInvoicesHint')}
          options={invoices.map(open => ({
            value: open.id,
            label: `${open.invoiceNo ?? invoiceTitle(open, t)} · ${format.money(open.openAmount)}`,
          }))}
          value={deliveryIds}
          onChange={choose}
        />
      )}
      <Field
        as={MoneyInput}
        name="amount"
        label={t('finance.field.amount')}
        hint={t(
          Number(amount) > Math.max(seenBalance, 0) ? 'suppliers.paysAhead' : 'suppliers.owedInAll',
          owed,
        )}
      />
      <BranchField label={t('suppliers.payingBranch')} />
      <PayOutFields />
      <Field submits name="reference" kind="code" label={t('balances.column.reference')} />
    </FormDialog>
  );
};

export default PayDialog;
