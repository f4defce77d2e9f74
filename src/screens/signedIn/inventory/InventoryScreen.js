import { MOST_COUNTED } from '@ambervial/domain/stock/status';
import { useTranslation } from 'react-i18next';
import { useStockCountsQuery } from '../../../api/stock';
import { BranchPicker, Screen, Tabs } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import BelowCostBanner from '../prices/components/BelowCostBanner';
import PriceActions from '../prices/components/PriceActions';
import PricesTab from '../prices/PricesTab';
import ProductActions from '../products/components/ProductActions';
import RecallButton from '../recalls/components/RecallButton';
import RecallsTab from '../recalls/RecallsTab';
import StartStocktakeButton from '../stocktakes/components/StartStocktakeButton';
import StocktakesTab from '../stocktakes/StocktakesTab';
import SendStockButton from '../transfers/components/SendStockButton';
import TransfersTab from '../transfers/TransfersTab';
import StockTab from './StockTab';
import { useFreshStock } from './useFreshStock';

const STOCK = { Tab: StockTab, Actions: ProductActions };
const TABS = {
  all: STOCK,
  low: STOCK,
  out: STOCK,
  expiring: STOCK,
  prices: { Tab: PricesTab, Actions: PriceActions },
  stocktakes: { Tab: StocktakesTab, Actions: StartStocktakeButton },
  transfers: { Tab: TransfersTab, Actions: SendStockButton },
  recalls: { Tab: RecallsTab, Actions: RecallButton },
};

/** The tab and the open row live in the route's params, so that other screens can lead straight to them. */
const InventoryScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const { currentData: counts = {} } = useStockCountsQuery({ branchId: branch.id });
  const { tab = 'all', ...open } = route.params ?? {};
  const { Tab, Actions } = TABS[tab];
  const openTab = next => navigation.replaceParams({ tab: next });
  useFreshStock();

  return (
    <Screen
      fixed
      title={t('common.section.Inventory')}
      badge={<BranchPicker />}
      action={<Actions />}
      tabs={
        <Tabs
          options={Object.keys(TABS).map(value => ({
            value,
            label: t(`inventory.tab.${value}`),
            count: counts[value] > MOST_COUNTED ? `${MOST_COUNTED}+` : counts[value],
          }))}
          value={tab}
          onChange={openTab}
        />
      }
    >
      {tab === 'all' && <BelowCostBanner onPress={() => openTab('prices')} />}
      <Tab key={branch.id} tab={tab} {...open} onOpen={navigation.setParams} />
    </Screen>
  );
};

export default InventoryScreen;
