import { barcodeIn } from '@ambervial/domain/products/barcodeIn';
import { Column, Row, ScanButton, TextInput } from '../../../../components';

const tidied = codes => codes.replace(/[,\s]+$/, '');
const readyForNext = codes => tidied(codes) && `${tidied(codes)}, `;

/** Several barcodes with commas between them. A scan, by camera or by a scanner that types, adds one. */
const BarcodesInput = ({ value, onChange, ...input }) => (
  <Row gap={1} align="flex-start">
    <Column grow>
      <TextInput
        {...input}
        kind="code"
        value={value}
        submitBehavior="submit"
        blurOnSubmit={false}
        onChange={onChange}
        onFocus={() => onChange(readyForNext(value))}
        onSubmitEditing={({ nativeEvent }) => onChange(readyForNext(nativeEvent.text))}
        onBlur={() => onChange(tidied(value))}
      />
    </Column>
    <ScanButton besideField onScan={code => onChange(readyForNext(value) + barcodeIn(code))} />
  </Row>
);

export default BarcodesInput;
