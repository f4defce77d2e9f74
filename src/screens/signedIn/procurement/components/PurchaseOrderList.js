import { useTranslation } from 'react-i18next';
import {
  usePurchaseOrderQuery,
  usePurchaseOrdersInfiniteQuery,
} from '../../../../api/purchaseOrders';
import { EmptyState, PagedList, QueryView, SplitView } from '../../../../components';
import PurchaseOrderRow from '../../../../components/purchaseOrders/PurchaseOrderRow';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PurchaseOrderActions from './PurchaseOrderActions';
import PurchaseOrderDetail from './PurchaseOrderDetail';

const PurchaseOrderList = ({ tab, openId, onOpen }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const orders = usePurchaseOrdersInfiniteQuery({
    branchId: branch.id,
    open: tab === 'open',
    withFirst: true,
  });
  const chosen = usePurchaseOrderQuery(openId, { skip: !openId });
  const open = chosen.currentData;
  const isElsewhere = open && open.branchId !== branch.id;

  return (
    <SplitView
      detailWidth={520}
      detailTitle={open ? t('procurement.numbered', { number: open.number }) : t('common.loading')}
      detail={
        openId &&
        !isElsewhere && (
          <QueryView query={chosen}>{order => <PurchaseOrderDetail order={order} />}</QueryView>
        )
      }
      detailFooter={open && <PurchaseOrderActions order={open} />}
      list={orders}
      onOpen={({ id }) => onOpen(id)}
      onClose={() => onOpen(undefined)}
    >
      <PagedList
        query={orders}
        empty={
          <EmptyState
            icon="truck"
            title={t(`procurement.empty.${tab}`)}
            message={t('procurement.emptyHint')}
          />
        }
        renderItem={order => (
          <PurchaseOrderRow
            order={order}
            selected={order.id === openId}
            onPress={() => onOpen(order.id)}
          />
        )}
      />
    </SplitView>
  );
};

export default PurchaseOrderList;
