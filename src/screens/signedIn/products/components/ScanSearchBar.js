import { readBarcode } from '@ambervial/domain/barcodes/readBarcode';
import { Refusal } from '@ambervial/domain/errors';
import { useTranslation } from 'react-i18next';
import { ScanButton, SearchBar } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useToday } from '../../../../hooks/useToday';

/** A product search that also takes scans, from the camera or a scanner that types. `lookUp(barcode)` promises the product. */
const ScanSearchBar = ({ lookUp, onFound, children, ...search }) => {
  const { t } = useTranslation();
  const today = useToday();

  const [scan] = useAction(async code => {
    const pack = readBarcode(code, today) ?? { barcode: code };
    search.onChange('');
    const product = await lookUp(pack.barcode);
    if (!product) {
      throw new Refusal('inventory.unknownBarcode', pack);
    }
    onFound(product, pack);
  });

  return (
    <SearchBar
      {...search}
      label={t('inventory.search')}
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={({ nativeEvent: { text } }) => readBarcode(text, today) && scan(text)}
    >
      <ScanButton onScan={scan} />
      {children}
    </SearchBar>
  );
};

export default ScanSearchBar;
