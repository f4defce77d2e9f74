import { CLOSED_STATUSES, isOpen } from '@ambervial/domain/orders/orderSteps';
import { useTranslation } from 'react-i18next';
import { useOrderCountsQuery, useOrderQuery, useOrdersInfiniteQuery } from '../../../api/orders';
import {
  BranchPicker,
  EmptyState,
  PagedList,
  QueryView,
  Screen,
  SearchBar,
  SplitView,
  Tabs,
} from '../../../components';
import { useLayout } from '../../../hooks/useLayout';
import { useOpenRow } from '../../../hooks/useOpenRow';
import { useSearch } from '../../../hooks/useSearch';
import { useToday } from '../../../hooks/useToday';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useNewAlerts } from '../safety/useNewAlerts';
import LeftToDo from './components/LeftToDo';
import OrderActions from './components/OrderActions';
import OrderDetail from './components/OrderDetail';
import OrderRow from './components/OrderRow';

const TABS = {
  new: ['submitted'],
  waiting: ['in_review', 'partially_available'],
  ready: ['ready'],
  out: ['out_for_delivery'],
  closed: CLOSED_STATUSES,
};

const OrderQueueScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const branchId = useWorkspace().branch.id;
  const { isWide } = useLayout();
  const today = useToday();
  const tab = route.params?.tab ?? 'new';
  const [q, search] = useSearch();
  const { currentData: counts } = useOrderCountsQuery({ branchId });
  // A search covers every tab, since a customer at the counter does not know where their order stands.
  const params = q
    ? { branchId, q }
    : { branchId, status: TABS[tab].join(), oldestFirst: tab !== 'closed' };
  // Alerts go on record as seen. The first row is sure to open only in landscape, and with no search being typed.
  const withAlerts = (isWide && !q) || undefined;
  const orders = useOrdersInfiniteQuery({ ...params, withFirst: true, withAlerts });

  const [open, setOpen] = useOpenRow(params);
  const chosen = useOrderQuery(open?.id, { skip: !open });
  const order = chosen.currentData;
  // Asked for together with the order, and not after its answer.
  useNewAlerts(order ?? open);

  const tabs = Object.entries(TABS).map(([value, statuses]) => ({
    value,
    label: t(`orderQueue.tab.${value}`),
    count: statuses.reduce((sum, status) => sum + (counts?.byStatus[status] ?? 0), 0),
  }));
  const openTab = value => {
    search.onChange('');
    navigation.setParams({ tab: value });
  };

  return (
    <Screen
      fixed
      title={t('orderQueue.title')}
      badge={<BranchPicker />}
      tabs={<Tabs options={tabs} value={q ? undefined : tab} onChange={openTab} />}
    >
      <LeftToDo toUnpack={counts?.toUnpack} toPayBack={counts?.toPayBack} />
      <SplitView
        detailWidth={460}
        detailTitle={open && t('orderQueue.number', { number: open.number })}
        detail={
          open && (
            <QueryView quiet query={chosen}>
              {shown => <OrderDetail key={shown.id} order={shown} />}
            </QueryView>
          )
        }
        detailFooter={order && isOpen(order) && <OrderActions key={order.id} order={order} />}
        list={orders}
        onOpen={setOpen}
        onClose={() => setOpen(undefined)}
      >
        <SearchBar label={t('orderQueue.search')} {...search} />
        <PagedList
          query={orders}
          empty={
            <EmptyState
              icon={q ? 'magnify-close' : 'inbox'}
              title={t(q ? 'common.noMatch' : `orderQueue.empty.${tab}`)}
              message={t(q ? 'orderQueue.noMatchHint' : `orderQueue.emptyHint.${tab}`)}
            />
          }
          renderItem={item => (
            // A new day words each row's time anew.
            <OrderRow key={today} order={item} selected={item.id === open?.id} onOpen={setOpen} />
          )}
        />
      </SplitView>
    </Screen>
  );
};

export default OrderQueueScreen;
