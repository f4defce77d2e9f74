import { barcodeIn } from '@ambervial/domain/products/barcodeIn';
import { Column, Row, ScanButton, TextInput } from '../../../../components';

const readyForNext = codes => codes.replace(/([^,\s])[,\s]*$/, '$1, ');

/** Several barcodes with commas between them. A scan, by camera or by a scanner that types, adds one. */
const BarcodesInput = ({ value, onChange, ...input }) => {
  const add = (code, codes = value) => onChange(readyForNext(codes) + barcodeIn(code));

  return (
    <Row gap={1} align="flex-start">
      <Column grow>
        <TextInput
          {...input}
          kind="code"
          value={value}
          submitBehavior="submit"
          blurOnSubmit={false}
          onChange={onChange}
          onScan={add}
          onSubmitEditing={({ nativeEvent }) => onChange(readyForNext(nativeEvent.text))}
        />
      </Column>
      <ScanButton onScan={add} />
    </Row>
  );
};

export default BarcodesInput;
