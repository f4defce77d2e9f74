import { readBarcode } from '@ambervial/domain/barcodes/readBarcode';
import { Refusal } from '@ambervial/domain/errors';
import { barcodesOf, hasBarcode } from '@ambervial/domain/products/barcodesOf';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Field, Panes, Row, ScanButton } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useToday } from '../../../../hooks/useToday';
import ExpiryField from '../../batches/components/ExpiryField';
import TypedLotWarning from '../../recalls/components/TypedLotWarning';

/** The fields batchNo and expiry, each after `prefix`, such as 'lines.0.'. A scan of the product's pack fills them. */
const PackFields = ({ prefix = '', product }) => {
  const { t } = useTranslation();
  const { setError, setValue } = useFormContext();
  const today = useToday();

  const [fillFromPack] = useAction(code => {
    const { barcode, ...printed } = readBarcode(code, today) ?? {};
    if (barcode && barcodesOf(product).length > 0 && !hasBarcode(product, barcode)) {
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

  return (
    <>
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
          <ScanButton besideField onScan={fillFromPack} />
        </Row>
        <ExpiryField name={`${prefix}expiry`} />
      </Panes>
      <TypedLotWarning prefix={prefix} />
    </>
  );
};

export default PackFields;
