import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { readBarcode } from '@ambervial/domain/barcodes/readBarcode';
import { Refusal } from '@ambervial/domain/errors';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Field, MoneyInput, Panes, Row, ScanButton } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useToday } from '../../../../hooks/useToday';
import ExpiryField from '../../batches/components/ExpiryField';
import TypedLotWarning from '../../recalls/components/TypedLotWarning';

/**
 * The fields batchNo, expiry, qty and costPrice, each after `prefix`, such as 'lines.0.'.
 * A scan fills the first two, unless the pack's barcode is not that of `product`. `abreast` puts all four on one line in landscape.
 */
const LotFields = ({ prefix = '', product, abreast }) => {
  const { t } = useTranslation();
  const { setError, setValue } = useFormContext();
  const today = useToday();

  const [fillFromPack] = useAction(code => {
    const { barcode, ...printed } = readBarcode(code, today) ?? {};
    if (barcode && product?.barcode && toGtin(barcode) !== toGtin(product.barcode)) {
      throw new Refusal('inventory.field.otherProduct');
    }
    if (Object.keys(printed).length === 0) {
      throw new Refusal('inventory.field.noLotInCode');
    }
    for (const [name, value] of Object.entries(printed)) {
      setValue(prefix + name, value, { shouldDirty: true, shouldValidate: true });
    }
    if (!printed.batchNo) {
      setError(`${prefix}batchNo`, { message: t('recalls.arrival.typeLot') });
    }
  });

  const lot = (
    <Panes compact>
      <Row align="flex-start" gap={2}>
        <Column grow>
          <Field
            name={`${prefix}batchNo`}
            kind="code"
            autoCapitalize="characters"
            label={t('inventory.field.batchNo')}
          />
        </Column>
        <ScanButton onScan={fillFromPack} />
      </Row>
      <ExpiryField name={`${prefix}expiry`} />
    </Panes>
  );
  const amounts = (
    <Panes compact>
      <Field
        selectTextOnFocus
        name={`${prefix}qty`}
        kind="whole"
        label={t('inventory.field.qty')}
      />
      <Field name={`${prefix}costPrice`} as={MoneyInput} label={t('inventory.field.costPrice')} />
    </Panes>
  );
  const warning = <TypedLotWarning prefix={prefix} />;

  return abreast ? (
    <Column>
      <Panes gap={4} weights={[3, 2]}>
        {lot}
        {amounts}
      </Panes>
      {warning}
    </Column>
  ) : (
    <>
      {lot}
      {warning}
      {amounts}
    </>
  );
};

export default LotFields;
