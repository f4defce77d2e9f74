import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';

// Apple reports UPC-A as EAN-13.
const TYPES = ['ean-13', 'ean-8', 'upc-e', 'code-128', 'data-matrix'];

export const useCodeOutput = onScan =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned: objects =>
      objects.filter(isScannedCode).forEach(({ value }) => value && onScan(value)),
  });
