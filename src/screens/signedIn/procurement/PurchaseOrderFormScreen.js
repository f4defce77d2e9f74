import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useProductQuery } from '../../../api/products';
import { usePurchaseOrderQuery } from '../../../api/purchaseOrders';
import { LoadedScreen } from '../../../components';
import PurchaseOrderForm from './components/PurchaseOrderForm';

/** Edits the draft `id`, or starts one, which holds `productId` if given. */
const PurchaseOrderFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, productId } = route.params ?? {};
  const order = usePurchaseOrderQuery(id ?? skipToken);
  const product = useProductQuery(productId ? { id: productId } : skipToken);
  const title = t(id ? 'procurement.editDraft' : 'procurement.new');
  const form = (
    <PurchaseOrderForm title={title} order={order.currentData} firstProduct={product.currentData} />
  );

  return id || productId ? (
    <LoadedScreen title={title} query={id ? order : product}>
      {() => form}
    </LoadedScreen>
  ) : (
    form
  );
};

export default PurchaseOrderFormScreen;
