import { useTranslation } from 'react-i18next';
import { BranchPicker, Screen, Tabs, ToolButton } from '../../../components';
import { useOptions } from '../../../hooks/useOptions';
import { useWorkspace } from '../../../hooks/useWorkspace';
import DeliveryList from '../deliveries/components/DeliveryList';
import PurchaseOrderList from './components/PurchaseOrderList';
import SuggestedOrders from './components/SuggestedOrders';

const TABS = ['open', 'suggested', 'closed', 'deliveries'];

const ProcurementScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const { tab = 'open', openId } = route.params ?? {};
  const tabs = useOptions('procurement.tab', TABS);
  const show = (nextTab, id) => navigation.setParams({ tab: nextTab, openId: id });

  return (
    <Screen
      fixed
      title={t('common.section.Procurement')}
      badge={<BranchPicker />}
      tabs={<Tabs options={tabs} value={tab} onChange={show} />}
      action={
        can('write', 'procurement') && (
          <>
            <ToolButton
              icon="truck-delivery"
              label={t('deliveries.new')}
              onPress={() => navigation.navigate('ReceiveDelivery')}
            />
            <ToolButton
              icon="plus"
              label={t('procurement.new')}
              onPress={() => navigation.navigate('PurchaseOrderForm')}
            />
          </>
        )
      }
    >
      {tab === 'suggested' && <SuggestedOrders onDrafted={id => show('open', id)} />}
      {tab === 'deliveries' && <DeliveryList openId={openId} onOpen={id => show(tab, id)} />}
      {['open', 'closed'].includes(tab) && (
        <PurchaseOrderList key={tab} tab={tab} openId={openId} onOpen={id => show(tab, id)} />
      )}
    </Screen>
  );
};

export default ProcurementScreen;
