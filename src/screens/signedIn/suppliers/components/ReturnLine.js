import { productLabel } from '@ambervial/domain/products/productLabel';
import { quarantinedOf, unquarantinedOf } from '@ambervial/domain/stock/batchParts';
import { describeQuantity, isNothing } from '@ambervial/domain/stock/quantity';
import { describeSource } from '@ambervial/domain/supplierReturns/describeSource';
import { useTranslation } from 'react-i18next';
import { Banner, Column, Divider, Field, IconButton, Toggle } from '../../../../components';
import QuantityFields from '../../../../components/stock/QuantityFields';
import { useFormat } from '../../../../hooks/useFormat';
import LineHeading from '../../products/components/LineHeading';

const ReturnLine = ({ line: { product, batch }, prefix, supplierId, onRemove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const name = productLabel(product);
  const onHand = t('suppliers.onHand', { quantity: describeQuantity(batch, t) });

  return (
    <Column gap={4} role="group" aria-label={name}>
      <Divider />
      <LineHeading line={product} note={`${describeSource(batch, t, format)} · ${onHand}`}>
        <IconButton
          icon="delete-outline"
          tone="muted"
          label={t('products.lines.remove', { name })}
          onPress={onRemove}
        />
      </LineHeading>
      {supplierId && batch.supplierId && batch.supplierId !== supplierId && (
        <Banner tone="caution" message={t('suppliers.cameFrom', { name: batch.supplierName })} />
      )}
      <QuantityFields
        product={product}
        held={batch}
        prefix={prefix}
        label={t('suppliers.column.quantity')}
      />
      {![quarantinedOf(batch), unquarantinedOf(batch)].some(isNothing) && (
        <Field
          as={Toggle}
          name={`${prefix}fromQuarantine`}
          label={t('inventory.adjust.fromQuarantine')}
        />
      )}
    </Column>
  );
};

export default ReturnLine;
