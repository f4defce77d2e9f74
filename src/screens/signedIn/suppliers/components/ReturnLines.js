import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, FieldNote } from '../../../../components';
import { useToday } from '../../../../hooks/useToday';
import ProductPicker from '../../products/components/ProductPicker';
import { returnLineOf } from '../returnLineOf';
import BatchPicker from './BatchPicker';
import ReturnLine from './ReturnLine';

const ReturnLines = ({ supplierId, branchId }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { fields, append, remove } = useFieldArray({ name: 'lines' });
  const { errors } = useFormState({ name: 'lines' });
  const [isPicking, setPicking] = useState(false);
  const [product, setProduct] = useState();

  return (
    <>
      {fields.map((line, index) => (
        <ReturnLine
          key={line.id}
          line={line}
          prefix={`lines.${index}.`}
          supplierId={supplierId}
          onRemove={() => remove(index)}
        />
      ))}
      <Column gap={1}>
        <Button
          kind="secondary"
          icon="plus"
          label={t('products.lines.add')}
          onPress={() => setPicking(true)}
        />
        <FieldNote error={errors.lines && fields.length === 0 && t('products.lines.none')} />
      </Column>
      {isPicking && (
        <ProductPicker
          params={{ branchId }}
          onPick={setProduct}
          onClose={() => setPicking(false)}
        />
      )}
      {product && (
        <BatchPicker
          product={product}
          branchId={branchId}
          lines={fields}
          onPick={batch => append(returnLineOf(product, batch, today))}
          onClose={() => setProduct(undefined)}
        />
      )}
    </>
  );
};

export default ReturnLines;
