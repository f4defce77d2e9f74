import OpenInvoices from './components/OpenInvoices';
import SuppliedProducts from './components/SuppliedProducts';
import SupplierOrders from './components/SupplierOrders';
import SupplierStatement from './components/SupplierStatement';

export const SUPPLIER_TABS = {
  toPay: OpenInvoices,
  statement: SupplierStatement,
  products: SuppliedProducts,
  orders: SupplierOrders,
};
