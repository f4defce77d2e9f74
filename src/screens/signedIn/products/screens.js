import ImportColumnsScreen from './ImportColumnsScreen';
import ImportResultScreen from './ImportResultScreen';
import ProductFormScreen from './ProductFormScreen';
import ProductImportScreen from './ProductImportScreen';

export default {
  ProductForm: ProductFormScreen,
  ProductImport: ProductImportScreen,
  ImportColumns: ImportColumnsScreen,
  ImportResult: ImportResultScreen,
};
