import { hasLots } from '@ambervial/domain/products/kinds';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Column,
  Divider,
  Field,
  FieldNote,
  MoneyInput,
  Panes,
} from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { space } from '../../../../styles/theme';
import ExpiryField from '../../batches/components/ExpiryField';
import TypedLotWarning from '../../recalls/components/TypedLotWarning';
import RowHeading from './RowHeading';

const NEXT_FIELD = { batchNo: 'expiry', expiry: 'qty', qty: 'costPrice' };

/** A row's fields. Return moves along them, and a pack scanned into any of them starts the next row. */
const RowFields = ({ row, rows, order, error, showsExtras, onScan }) => {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const { isWide } = useLayout();
  const { key, product, source } = row;
  const { unfold } = rows;
  const prefix = `lines.${row.index}.`;
  const name = product ? productLabel(product) : source.text;

  // A row that an error opened stays open while that is put right.
  useEffect(() => unfold(key), [unfold, key]);

  // On one line each field has the width that it needs. Stacked, they line up.
  const widths = (...weights) => (isWide ? weights : undefined);
  const field = part => ({
    name: prefix + part,
    label: t(`deliveries.field.${part}`),
    onScan,
    onSubmitEditing: () => NEXT_FIELD[part] && setFocus(prefix + NEXT_FIELD[part]),
  });

  return (
    <Column gap={4} role="group" aria-label={name} style={styles.row}>
      <Divider />
      <RowHeading row={row} rows={rows} order={order} name={name} />
      <FieldNote error={error} />
      {product &&
        source?.problems.map(({ message }) => (
          <Banner key={message} tone="caution" message={message} />
        ))}
      {product && (
        <Panes gap={4} weights={hasLots(product) ? [8, 7, 8] : [7, 8]}>
          {hasLots(product) && (
            <Panes compact weights={widths(3, 4)}>
              <Field {...field('batchNo')} kind="code" autoCapitalize="characters" />
              <ExpiryField {...field('expiry')} />
            </Panes>
          )}
          <Panes compact weights={widths(2, 3)}>
            <Field {...field('qty')} selectTextOnFocus kind="whole" />
            <Field {...field('costPrice')} as={MoneyInput} />
          </Panes>
          {showsExtras && (
            <Panes compact weights={widths(4, 5, 5)}>
              <Field {...field('freeQty')} selectTextOnFocus kind="whole" />
              <Field {...field('discountPercent')} selectTextOnFocus kind="decimal" suffix="%" />
              <Field {...field('taxRate')} selectTextOnFocus kind="decimal" suffix="%" />
            </Panes>
          )}
        </Panes>
      )}
      {product && <TypedLotWarning prefix={prefix} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { paddingBottom: space(4) },
});

export default RowFields;
