import { barcodeIn } from '@ambervial/domain/products/barcodeIn';
import { Column, Row, ScanButton, TextInput } from '../../../../components';

/** Several barcodes with commas between them. A scan, by camera or by a scanner that types, adds one. */
const BarcodesInput = ({ value, onChange, ...input }) => {
  const readyForNext = value.replace(/(?<=[^,\s])[,\s]*$/, ', ');

  return (
    <Row gap={1} align="flex-start">
      <Column grow>
        <TextInput
          {...input}
          kind="code"
          value={value}
          onChange={onChange}
          onSubmitEditing={() => onChange(readyForNext)}
        />
      </Column>
      <ScanButton onScan={code => onChange(readyForNext + barcodeIn(code))} />
    </Row>
  );
};

export default BarcodesInput;
