import { supplierReturnSchema } from '@ambervial/domain/schemas/suppliers';
import { expectedCredit } from '@ambervial/domain/supplierReturns/expectedCredit';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReturnGoodsMutation } from '../../../../api/suppliers';
import { Chips, Field, FormScreen, MoneyInput, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';
import ReturnLines from './ReturnLines';
import SupplierInput from './SupplierInput';

const REASONS = ['damaged', 'expiry', 'recalled', 'wrong'];

const ReturnForm = ({ supplierId, lines }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { tenant, branch, branches } = useWorkspace();
  const [send] = useReturnGoodsMutation();
  const form = useSchemaForm({
    schema: supplierReturnSchema,
    defaultValues: { branchId: branch.id, supplierId, lines, reason: '', credit: '' },
    onSubmit: async values => {
      const { number, total } = await send(values).unwrap();
      toast(t('suppliers.returned', { number, amount: format.money(total) }));
      navigation.popTo('Supplier', { id: values.supplierId, tab: 'statement' });
    },
  });
  const typed = useWatch({ control: form.control });
  const reasons = REASONS.map(name => t(`suppliers.reasons.${name}`));

  return (
    <FormScreen
      form={form}
      title={t('suppliers.returnTitle')}
      subtitle={branches.length > 1 && branches.find(({ id }) => id === typed.branchId)?.name}
      submitLabel={t('suppliers.sendBack')}
      summary={
        <Text variant="heading">
          {t('suppliers.creditOf', {
            amount: format.money(expectedCredit(typed, tenant.currency)),
          })}
        </Text>
      }
    >
      <Field as={SupplierInput} name="supplierId" label={t('suppliers.supplier')} />
      <ReturnLines supplierId={typed.supplierId} branchId={typed.branchId} />
      <Chips
        label={t('orderQueue.commonReasons')}
        options={reasons.map(reason => ({ value: reason, label: reason }))}
        value={typed.reason}
        onChange={reason => form.setValue('reason', reason, { shouldValidate: true })}
      />
      <Field name="reason" label={t('balances.reason')} />
      <Field
        as={MoneyInput}
        name="credit"
        label={t('suppliers.agreedCredit')}
        hint={t('suppliers.agreedCreditHint')}
      />
    </FormScreen>
  );
};

export default ReturnForm;
