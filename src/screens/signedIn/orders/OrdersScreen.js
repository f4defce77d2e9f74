import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderQuery, useOrdersInfiniteQuery } from '../../../api/orders';
import {
  Button,
  Column,
  Divider,
  EmptyState,
  PagedList,
  QueryView,
  Screen,
  SplitView,
  Tabs,
} from '../../../components';
import { useOpenSection } from '../../../hooks/useOpenSection';
import { useOptions } from '../../../hooks/useOptions';
import OrderActions from './components/OrderActions';
import OrderContents from './components/OrderContents';
import OrderProgress from './components/OrderProgress';
import OrderRow from './components/OrderRow';
import OrderSharing from './components/OrderSharing';

const FILTERS = { all: { placed: true }, open: { open: true }, past: { open: false } };

const OrdersScreen = () => {
  const { t } = useTranslation();
  const tabs = useOptions('orders.tab', Object.keys(FILTERS));
  const openSection = useOpenSection();
  const [tab, setTab] = useState('all');
  const [chosen, setChosen] = useState();
  const orders = useOrdersInfiniteQuery({ ...FILTERS[tab], withFirst: true });
  const detail = useOrderQuery(chosen?.id ?? skipToken);

  const openTab = value => {
    setTab(value);
    setChosen(undefined);
  };
  const renderDetail = order => (
    <Column key={order.id} gap={4}>
      <OrderContents order={order} />
      <Divider />
      <OrderProgress order={order} />
      <OrderSharing order={order} />
    </Column>
  );

  return (
    <Screen
      fixed
      title={t('orders.title')}
      tabs={<Tabs options={tabs} value={tab} onChange={openTab} />}
    >
      <SplitView
        detailWidth={700}
        detailTitle={chosen && t('orders.number', { number: chosen.number })}
        detail={chosen && <QueryView query={detail}>{renderDetail}</QueryView>}
        detailFooter={detail.currentData && <OrderActions order={detail.currentData} />}
        list={orders}
        onOpen={setChosen}
        onClose={() => setChosen(undefined)}
      >
        <PagedList
          query={orders}
          empty={
            <EmptyState
              icon="shopping"
              title={t(`orders.empty.${tab}`)}
              action={<Button label={t('shop.browse')} onPress={() => openSection('Pharmacy')} />}
            />
          }
          renderItem={order => (
            <OrderRow
              order={order}
              selected={order.id === chosen?.id}
              onPress={() => setChosen(order)}
            />
          )}
        />
      </SplitView>
    </Screen>
  );
};

export default OrdersScreen;
