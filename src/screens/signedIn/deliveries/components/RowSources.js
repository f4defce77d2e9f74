import { readBarcode } from '@ambervial/domain/barcodes/readBarcode';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, FieldNote, Row, ScanButton, SearchBar, ToolButton } from '../../../../components';
import { useQuietFocus } from '../../../../hooks/useQuietFocus';
import { useStrayScans } from '../../../../hooks/useStrayScans';
import { useToday } from '../../../../hooks/useToday';
import { toastError } from '../../../../utils/toast';
import ProductPicker from '../../products/components/ProductPicker';
import DeliveryFileDialog from './DeliveryFileDialog';
import FileOutcome from './FileOutcome';

/** The ways to add rows: by scanning, by name, or from the supplier's file. */
const RowSources = ({ rows, hint, onScan }) => {
  const { t } = useTranslation();
  const today = useToday();
  const quietFocus = useQuietFocus();
  const supplierId = useWatch({ name: 'supplierId' });
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState();
  const [isFileOpen, setFileOpen] = useState(false);
  const [fileRead, setFileRead] = useState();
  useStrayScans(onScan);

  const enter = ({ nativeEvent }) => {
    const text = nativeEvent.text.trim();
    setTyped('');
    return readBarcode(text, today) ? onScan(text) : setSearch(text || undefined);
  };
  const takeFile = file => {
    rows.addFromFile(file.rows);
    setFileRead(file);
    setFileOpen(false);
  };

  return (
    <Column>
      <Row wrap>
        <Column style={styles.search}>
          <SearchBar
            label={t('deliveries.scan')}
            value={typed}
            submitBehavior="submit"
            blurOnSubmit={false}
            onChange={setTyped}
            onSubmitEditing={enter}
            {...quietFocus}
          >
            <ScanButton onScan={onScan} />
          </SearchBar>
        </Column>
        <Row wrap>
          <ToolButton
            icon="plus"
            label={t('products.lines.add')}
            onPress={() => setSearch(typed)}
          />
          <ToolButton
            icon="file-upload"
            label={t('deliveries.file.open')}
            onPress={() => setFileOpen(true)}
          />
        </Row>
      </Row>
      {fileRead ? <FileOutcome file={fileRead} /> : <FieldNote hint={hint} />}
      {search !== undefined && (
        <ProductPicker
          initialSearch={search}
          onPick={product => rows.add(product.id, product).catch(toastError)}
          onClose={() => setSearch(undefined)}
        />
      )}
      {isFileOpen && (
        <DeliveryFileDialog
          supplierId={supplierId}
          onRead={takeFile}
          onClose={() => setFileOpen(false)}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 300, maxWidth: '100%' },
});

export default RowSources;
