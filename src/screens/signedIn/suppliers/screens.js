import SuppliersScreen from './SuppliersScreen';

export default { Suppliers: SuppliersScreen };
