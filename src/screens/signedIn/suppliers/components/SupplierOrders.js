import { OPEN_STATUSES } from '@ambervial/domain/procurement/purchaseOrders';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { usePurchaseOrdersInfiniteQuery } from '../../../../api/purchaseOrders';
import { EmptyState, PagedList } from '../../../../components';
import PurchaseOrderRow from '../../../../components/purchaseOrders/PurchaseOrderRow';
import { useOpenSection } from '../../../../hooks/useOpenSection';
import { branchChosen } from '../../../../redux/slices/workspaceSlice';

const SupplierOrders = ({ supplierId }) => {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const dispatch = useDispatch();

  const open = ({ id, branchId, status }) => {
    dispatch(branchChosen(branchId));
    openSection('Procurement', {
      tab: OPEN_STATUSES.includes(status) ? 'open' : 'closed',
      openId: id,
    });
  };

  return (
    <PagedList
      query={usePurchaseOrdersInfiniteQuery({ supplierId })}
      empty={<EmptyState icon="truck" title={t('suppliers.noOrders')} />}
      renderItem={order => <PurchaseOrderRow order={order} onPress={() => open(order)} />}
    />
  );
};

export default SupplierOrders;
