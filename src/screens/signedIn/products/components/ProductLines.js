import { productLabel } from '@ambervial/domain/products/productLabel';
import { sellableOf } from '@ambervial/domain/stock/quantity';
import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Divider, FieldNote, IconButton, Panes } from '../../../../components';
import QuantityFields from '../../../../components/stock/QuantityFields';
import { useAction } from '../../../../hooks/useAction';
import LineHeading from './LineHeading';
import ProductPicker from './ProductPicker';

/**
 * A form's `lines`, each a product and its quantity. `lineOf(product)` makes one, `noteOf(line)` stands under
 * its name, and the child gives its further fields from their prefix. `among` narrows the products on offer.
 * `withLoose` lets a line hold loose units too.
 */
const ProductLines = ({ lineOf, noteOf, among, withLoose, hint, children }) => {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const { fields, append, remove } = useFieldArray({ name: 'lines' });
  const { errors } = useFormState({ name: 'lines' });
  const listError = errors.lines?.message ?? errors.lines?.root?.message;

  const [add, isAdding] = useAction(async product => append(await lineOf(product)));

  return (
    <>
      {fields.map((line, index) => (
        <Column key={line.id} gap={5} role="group" aria-label={productLabel(line)}>
          <Divider />
          <Panes compact weights={withLoose ? [] : [7, 3, 4]}>
            <LineHeading line={line} note={noteOf?.(line)}>
              <IconButton
                icon="delete-outline"
                tone="muted"
                label={t('products.lines.remove', { name: productLabel(line) })}
                onPress={() => remove(index)}
              />
            </LineHeading>
            <QuantityFields
              {...(withLoose && { product: line, held: sellableOf(line) })}
              prefix={`lines.${index}.`}
              label={t('inventory.field.qty')}
            />
            {children?.(`lines.${index}.`)}
          </Panes>
        </Column>
      ))}
      <Column gap={1}>
        <Button
          kind="secondary"
          icon="plus"
          label={t('products.lines.add')}
          busy={isAdding}
          onPress={() => setPicking(true)}
        />
        <FieldNote
          hint={hint}
          error={errors.lines && fields.length === 0 ? t('products.lines.none') : listError}
        />
      </Column>
      {isPicking && (
        <ProductPicker
          params={among}
          lines={fields}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default ProductLines;
