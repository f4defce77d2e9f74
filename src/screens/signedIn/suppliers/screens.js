import SupplierReturnFormScreen from './SupplierReturnFormScreen';
import SupplierScreen from './SupplierScreen';
import SuppliersScreen from './SuppliersScreen';

export default {
  Suppliers: SuppliersScreen,
  Supplier: SupplierScreen,
  SupplierReturnForm: SupplierReturnFormScreen,
};
