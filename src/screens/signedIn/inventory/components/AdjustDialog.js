import { productLabel } from '@ambervial/domain/products/productLabel';
import { id } from '@ambervial/domain/schemas/fields';
import { adjustmentSchema } from '@ambervial/domain/schemas/stock';
import { ADJUSTMENT_KINDS } from '@ambervial/domain/stock/adjustments';
import { quarantinedOf, unquarantinedOf } from '@ambervial/domain/stock/batchParts';
import { describeQuantity, isNothing } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { useAdjustBatchMutation } from '../../../../api/stock';
import { ChoiceInput, Field, FormDialog, SelectInput, Toggle } from '../../../../components';
import QuantityFields from '../../../../components/stock/QuantityFields';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useLotLabel } from '../../batches/useLotLabel';

const schema = adjustmentSchema.safeExtend({ batchId: id });

// Goods go back to their supplier on a return, which also credits them.
const KINDS = ADJUSTMENT_KINDS.filter(kind => kind !== 'sent_back');
const CONTROLLED_KINDS = KINDS.filter(kind => kind !== 'expired');

const AdjustDialog = ({ product, batches, prefill, onClose }) => {
  const { t } = useTranslation();
  const lotLabel = useLotLabel();
  const kinds = useOptions('inventory.kind', product.controlled ? CONTROLLED_KINDS : KINDS);
  const [adjust] = useAdjustBatchMutation();
  const form = useSchemaForm({
    schema,
    defaultValues: {
      batchId: batches[0].id,
      kind: null,
      qty: '',
      looseQty: '',
      fromQuarantine: false,
      note: '',
      ...prefill,
    },
    onSubmit: values => adjust(values).unwrap().then(onClose),
  });
  const [batchId, kind] = form.watch(['batchId', 'kind']);
  const batch = batches.find(candidate => candidate.id === batchId);
  const adds = kind === 'found';
  const onHandIn = held => t('inventory.inBatch', { quantity: describeQuantity(held, t) });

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
        hint={onHandIn(batch)}
        options={batches.map(option => ({
          value: option.id,
          label: lotLabel(option),
          hint: onHandIn(option),
        }))}
      />
      <Field
        name="kind"
        as={ChoiceInput}
        label={t('inventory.reason')}
        hint={
          kind === 'mistyped'
            ? t('inventory.adjust.mistypedHint')
            : product.controlled && t('register.destroyedInRegister')
        }
        // A delivery's quantity is corrected on the delivery, where the invoice follows.
        options={kinds.filter(({ value }) => value !== 'mistyped' || !batch.supplierId)}
      />
      <QuantityFields
        product={product}
        held={batch}
        label={t(adds ? 'inventory.adjust.add' : 'inventory.adjust.remove')}
      />
      {!adds && !isNothing(quarantinedOf(batch)) && !isNothing(unquarantinedOf(batch)) && (
        <Field name="fromQuarantine" as={Toggle} label={t('inventory.adjust.fromQuarantine')} />
      )}
      <Field submits name="note" label={t('inventory.note')} />
    </FormDialog>
  );
};

export default AdjustDialog;
