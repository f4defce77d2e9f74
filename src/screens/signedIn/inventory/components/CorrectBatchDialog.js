import { toCost } from '@ambervial/domain/money';
import { hasLots } from '@ambervial/domain/products/kinds';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { batchCorrectionSchema, lotFieldsFor } from '@ambervial/domain/schemas/stock';
import { useTranslation } from 'react-i18next';
import { useCorrectBatchMutation } from '../../../../api/stock';
import { Field, FormDialog, MoneyInput, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PackFields from './PackFields';

const CorrectBatchDialog = ({ product, batch, onClose }) => {
  const { t } = useTranslation();
  const { tenant } = useWorkspace();
  const [correct] = useCorrectBatchMutation();
  const form = useSchemaForm({
    schema: batchCorrectionSchema.extend(lotFieldsFor(product)),
    defaultValues: {
      id: batch.id,
      productId: product.id,
      batchNo: batch.batchNo ?? '',
      expiry: batch.expiry ?? '',
      costPrice: toCost(batch.costPrice, tenant.currency),
      reason: '',
    },
    onSubmit: (values, { id, changes }) =>
      correct({ id, ...changes })
        .unwrap()
        .then(onClose),
  });

  return (
    <FormDialog
      form={form}
      title={t('inventory.correct.title', { name: productLabel(product) })}
      onClose={onClose}
    >
      <Text tone="muted">{t('inventory.correct.hint')}</Text>
      {hasLots(product) && <PackFields product={product} />}
      <Field
        name="costPrice"
        as={MoneyInput}
        label={t('inventory.field.costPrice', { context: product.sellLoose && 'box' })}
        hint={batch.supplierId && t('inventory.correct.invoiceHint')}
      />
      <Field submits name="reason" label={t('inventory.reason')} />
    </FormDialog>
  );
};

export default CorrectBatchDialog;
