import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import {
  usePurchaseOrderQuery,
  usePurchaseOrdersInfiniteQuery,
} from '../../../../api/purchaseOrders';
import { EmptyState, PagedList, QueryView, SplitView } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PurchaseOrderActions from './PurchaseOrderActions';
import PurchaseOrderDetail from './PurchaseOrderDetail';
import PurchaseOrderRow from './PurchaseOrderRow';

const PurchaseOrderList = ({ tab, openId, onOpen }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const orders = usePurchaseOrdersInfiniteQuery({ branchId: branch.id, open: tab === 'open' });
  const chosen = usePurchaseOrderQuery(openId ?? skipToken);
  const open = chosen.currentData;

  return (
    <SplitView
      detailWidth={520}
      detailTitle={open ? t('procurement.numbered', { number: open.number }) : t('common.loading')}
      detail={
        openId && (
          <QueryView query={chosen}>{order => <PurchaseOrderDetail order={order} />}</QueryView>
        )
      }
      detailFooter={open && <PurchaseOrderActions order={open} />}
      placeholder={<EmptyState icon="local-shipping" title={t('procurement.choose')} />}
      onClose={() => onOpen(undefined)}
    >
      <PagedList
        query={orders}
        empty={
          <EmptyState
            icon="local-shipping"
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
