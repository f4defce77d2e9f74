import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

const FORMATS = ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'code-128', 'data-matrix'];

export const useCodeOutput = (onScan, onError) =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    // The DataMatrix on a medicine pack is small.
    outputResolution: 'full',
    onBarcodeScanned: barcodes => barcodes.forEach(({ rawValue }) => rawValue && onScan(rawValue)),
    onError,
  });
