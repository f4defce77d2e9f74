import { useTranslation } from 'react-i18next';
import { useProductQuery } from '../../../api/products';
import { useReturnableBatchesQuery } from '../../../api/suppliers';
import { LoadedScreen } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { useWorkspace } from '../../../hooks/useWorkspace';
import ReturnForm from './components/ReturnForm';
import { returnLineOf } from './returnLineOf';

/** Starts from a `supplierId`, or from the `batchId` of a `productId`. */
const SupplierReturnFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { supplierId, productId, batchId } = route.params ?? {};
  const branchId = useWorkspace().branch.id;
  const productQuery = useProductQuery({ id: productId, branchId }, { skip: !productId });
  const batchesQuery = useReturnableBatchesQuery({ productId, branchId }, { skip: !productId });
  const batch = batchesQuery.currentData?.items.find(({ id }) => id === batchId);

  return (
    <LoadedScreen
      title={t('suppliers.returnTitle')}
      query={productQuery.currentData ? batchesQuery : productQuery}
    >
      {() => (
        <ReturnForm
          supplierId={batch?.supplierId ?? supplierId ?? null}
          lines={batch ? [returnLineOf(productQuery.currentData, batch, today)] : []}
        />
      )}
    </LoadedScreen>
  );
};

export default SupplierReturnFormScreen;
