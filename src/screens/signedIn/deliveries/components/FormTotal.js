import { isRowEntered } from '@ambervial/domain/procurement/deliveryRows';
import { priceRows } from '@ambervial/domain/procurement/priceRows';
import { outstandingOf } from '@ambervial/domain/procurement/purchaseOrders';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const INVOICE_FIELDS = ['invoiceNo', 'dueDate', 'discount'];

const countWords = (entered, order, t) => {
  const awaited = order?.lines.filter(outstandingOf);
  const productIds = new Set(entered.map(row => row.productId));
  return awaited
    ? t('procurement.entered', {
        entered: awaited.filter(line => productIds.has(line.productId)).length,
        count: awaited.length,
      })
    : t('deliveries.lines', { count: entered.length });
};

/** Where the first error is, since in a long form it may be out of sight. */
const placeOfError = (errors, rows, t) => {
  const field = errors.supplierId ? 'supplierName' : INVOICE_FIELDS.find(name => errors[name]);
  const row = rows.find((_, index) => errors.lines?.[index]);
  return field
    ? t(`deliveries.field.${field}`)
    : row && (row.product ? productLabel(row.product) : row.source.text);
};

/** What the form comes to, to check against the paper. */
const FormTotal = ({ control, order }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { errors } = useFormState({ control });
  const [rows, discount] = useWatch({ control, name: ['lines', 'discount'] });
  const { net, tax, total } = priceRows(rows, discount, useWorkspace().tenant.currency);
  const place = placeOfError(errors, rows, t);
  const notes = [
    countWords(rows.filter(isRowEntered), order, t),
    Number(tax) > 0 &&
      t('deliveries.netAndTax', { net: format.money(net), tax: format.money(tax) }),
  ];

  return (
    <Column accessible gap={0}>
      <Row wrap>
        <Text tone="muted">{t('procurement.total')}</Text>
        <Text variant="title">{format.money(total)}</Text>
      </Row>
      <Text variant="secondary" tone={place ? 'danger' : 'muted'}>
        {place ? t('deliveries.check', { place }) : notes.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
};

export default FormTotal;
