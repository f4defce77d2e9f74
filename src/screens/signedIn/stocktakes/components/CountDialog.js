import { hasLots } from '@ambervial/domain/products/kinds';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { countSchema } from '@ambervial/domain/schemas/stocktakes';
import { lotKey } from '@ambervial/domain/stock/planCounts';
import { Fragment } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordCountMutation } from '../../../../api/stocktakes';
import { Button, Field, FieldNote, FormDialog, Panes, Row, Text } from '../../../../components';
import QuantityFields from '../../../../components/stock/QuantityFields';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import ExpiryField from '../../batches/components/ExpiryField';
import LotCountFields from './LotCountFields';

const BLANK = { countedQty: '', countedLooseQty: '' };

/** The lot of a scanned pack comes first. */
const lotsToCount = (product, pack) => {
  const { lots } = product;
  if (!hasLots(product)) {
    return lots.length > 0 ? lots : [{ batchNo: null, expiry: null, countedQty: null }];
  }
  if (!pack?.batchNo || !pack.expiry) {
    return lots;
  }
  const scanned = lots.find(lot => lotKey(lot) === lotKey(pack)) ?? { ...pack, countedQty: null };
  return [scanned, ...lots.filter(lot => lot !== scanned)];
};

const CountDialog = ({ stocktakeId, product, pack, onClose }) => {
  const { t } = useTranslation();
  const [record] = useRecordCountMutation();
  const known = lotsToCount(product, pack);
  const form = useSchemaForm({
    schema: countSchema,
    // An earlier count is never filled in: saved again after a sale, it would be wrong.
    defaultValues: {
      productId: product.id,
      lots: known.map(({ batchNo, expiry }) => ({ batchNo, expiry, ...BLANK })),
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
          <LotCountFields
            key={id}
            lot={known[index]}
            countsLoose={product.countsLoose}
            prefix={`lots.${index}.`}
            autoFocus={index === 0}
            submits={index === fields.length - 1}
          />
        ) : (
          <Fragment key={id}>
            <Panes compact>
              <Field
                name={`lots.${index}.batchNo`}
                kind="code"
                autoCapitalize="characters"
                label={t('inventory.field.batchNo')}
              />
              <ExpiryField name={`lots.${index}.expiry`} />
            </Panes>
            <QuantityFields
              product={product}
              prefix={`lots.${index}.`}
              names={['countedQty', 'countedLooseQty']}
              label={t('inventory.field.qty')}
            />
          </Fragment>
        ),
      )}
      <Row wrap justify="space-between">
        {hasLots(product) && (
          <Button
            kind="link"
            icon="plus"
            label={t('inventory.stocktake.addLot')}
            onPress={() => append({ batchNo: '', expiry: '', ...BLANK })}
          />
        )}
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
