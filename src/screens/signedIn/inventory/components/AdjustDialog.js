import { productLabel } from '@ambervial/domain/products/productLabel';
import { id } from '@ambervial/domain/schemas/fields';
import { adjustmentSchema } from '@ambervial/domain/schemas/stock';
import { ADJUSTMENT_KINDS } from '@ambervial/domain/stock/adjustments';
import { useTranslation } from 'react-i18next';
import { useAdjustBatchMutation } from '../../../../api/stock';
import { ChoiceInput, Field, FormDialog, SelectInput, Toggle } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useLotLabel } from '../../batches/useLotLabel';

const schema = adjustmentSchema.extend({ batchId: id });

const AdjustDialog = ({ product, batches, prefill, onClose }) => {
  const { t } = useTranslation();
  const lotLabel = useLotLabel();
  const kinds = useOptions('inventory.kind', ADJUSTMENT_KINDS);
  const [adjust] = useAdjustBatchMutation();
  const form = useSchemaForm({
    schema,
    defaultValues: {
      batchId: batches[0].id,
      kind: null,
      qty: '',
      fromQuarantine: false,
      note: '',
      ...prefill,
    },
    onSubmit: values => adjust(values).unwrap().then(onClose),
  });
  const [batchId, kind] = form.watch(['batchId', 'kind']);
  const batch = batches.find(candidate => candidate.id === batchId);
  const adds = kind === 'found';

  return (
    <FormDialog
      form={form}
      title={t('inventory.adjust.title', { name: productLabel(product) })}
      onClose={onClose}
    >
      <Field
        name="batchId"
        as={SelectInput}
        label={t('inventory.batch')}
        hint={t('inventory.inBatch', batch)}
        options={batches.map(option => ({
          value: option.id,
          label: lotLabel(option),
          hint: t('inventory.inBatch', option),
        }))}
      />
      <Field name="kind" as={ChoiceInput} label={t('inventory.reason')} options={kinds} />
      <Field
        name="qty"
        kind="whole"
        label={t(adds ? 'inventory.adjust.add' : 'inventory.adjust.remove')}
      />
      {!adds && batch.quarantinedQty > 0 && batch.quarantinedQty < batch.qty && (
        <Field name="fromQuarantine" as={Toggle} label={t('inventory.adjust.fromQuarantine')} />
      )}
      <Field submits name="note" label={t('inventory.note')} />
    </FormDialog>
  );
};

export default AdjustDialog;
