import { productLabel } from '@ambervial/domain/products/productLabel';
import { countSchema } from '@ambervial/domain/schemas/stocktakes';
import { lotKey } from '@ambervial/domain/stock/planCounts';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordCountMutation } from '../../../../api/stocktakes';
import { Button, Field, FieldNote, FormDialog, Panes, Row, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import ExpiryField from '../../batches/components/ExpiryField';
import { useLotLabel } from '../../batches/useLotLabel';

const withScannedFirst = (lots, pack) => {
  if (!pack?.batchNo || !pack.expiry) {
    return lots;
  }
  const scanned = lots.find(lot => lotKey(lot) === lotKey(pack)) ?? { ...pack, countedQty: null };
  return [scanned, ...lots.filter(lot => lot !== scanned)];
};

const CountDialog = ({ stocktakeId, product, pack, onClose }) => {
  const { t } = useTranslation();
  const lotLabel = useLotLabel();
  const [record] = useRecordCountMutation();
  const known = withScannedFirst(product.lots, pack);
  const form = useSchemaForm({
    schema: countSchema,
    // An earlier count is never filled in: saved again after a sale, it would be wrong.
    defaultValues: {
      productId: product.id,
      lots: known.map(({ batchNo, expiry }) => ({ batchNo, expiry, countedQty: '' })),
    },
    onSubmit: values =>
      record({ ...values, stocktakeId })
        .unwrap()
        .then(onClose),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lots' });
  const { lots: error } = form.formState.errors;

  return (
    <FormDialog
      form={form}
      title={productLabel(product)}
      submitLabel={t('inventory.stocktake.saveCount')}
      onClose={onClose}
    >
      <Text tone="muted">{t('inventory.stocktake.countHint')}</Text>
      {fields.map(({ id }, index) =>
        known[index] ? (
          <Field
            key={id}
            submits={index === fields.length - 1}
            autoFocus={index === 0}
            name={`lots.${index}.countedQty`}
            kind="whole"
            label={lotLabel(known[index])}
            hint={
              known[index].countedQty === null
                ? undefined
                : t('inventory.stocktake.countedBefore', known[index])
            }
          />
        ) : (
          <Panes key={id} compact>
            <Field
              name={`lots.${index}.batchNo`}
              kind="code"
              autoCapitalize="characters"
              label={t('inventory.field.batchNo')}
            />
            <ExpiryField name={`lots.${index}.expiry`} />
            <Field
              name={`lots.${index}.countedQty`}
              kind="whole"
              label={t('inventory.field.qty')}
            />
          </Panes>
        ),
      )}
      <Row wrap>
        <Button
          kind="link"
          icon="plus"
          label={t('inventory.stocktake.addLot')}
          onPress={() => append({ batchNo: '', expiry: '', countedQty: '' })}
        />
        {fields.length > known.length && (
          <Button
            kind="link"
            icon="minus"
            label={t('inventory.stocktake.removeLot')}
            onPress={() => remove(fields.length - 1)}
          />
        )}
      </Row>
      <FieldNote error={error?.message ?? error?.root?.message} />
    </FormDialog>
  );
};

export default CountDialog;
