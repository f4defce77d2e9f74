import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePurchaseOrderQuery } from '../../../api/purchaseOrders';
import { useStockLevelQuery } from '../../../api/stock';
import { LoadedScreen } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import PurchaseOrderForm from './components/PurchaseOrderForm';

/** Edits the draft `id`, or starts one, with `productId` or `supplierId` if given. */
const PurchaseOrderFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, productId, supplierId } = route.params ?? {};
  // Picking another branch must not load the form anew.
  const [branchId] = useState(useWorkspace().branch.id);
  const order = usePurchaseOrderQuery(id, { skip: !id });
  const product = useStockLevelQuery({ branchId, productId }, { skip: !productId });
  const title = t(id ? 'procurement.editDraft' : 'procurement.new');

  return (
    <LoadedScreen title={title} query={id ? order : product}>
      {() => (
        <PurchaseOrderForm
          title={title}
          order={order.currentData}
          supplierId={supplierId}
          firstProduct={product.currentData}
        />
      )}
    </LoadedScreen>
  );
};

export default PurchaseOrderFormScreen;
