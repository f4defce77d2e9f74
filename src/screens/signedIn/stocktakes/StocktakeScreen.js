import { useTranslation } from 'react-i18next';
import { useStocktakeQuery } from '../../../api/stocktakes';
import { QueryView, Screen, Tabs } from '../../../components';
import { useOptions } from '../../../hooks/useOptions';
import { useWorkspace } from '../../../hooks/useWorkspace';
import CountSheet from './components/CountSheet';
import StocktakeActions from './components/StocktakeActions';
import StocktakeBadge from './components/StocktakeBadge';
import { useSheetTabs } from './useSheetTabs';

const StocktakeScreen = ({ route }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const query = useStocktakeQuery(route.params.id);
  const stocktake = query.currentData;
  const mayCount = stocktake?.status === 'open' && can('write', 'inventory');
  const { tabs, tab, setTab, reviewTab } = useSheetTabs(stocktake, mayCount);
  const options = useOptions('inventory.stocktake.tab', tabs, stocktake);

  return (
    <Screen
      fixed
      title={
        stocktake
          ? t('inventory.move.stocktake', { number: stocktake.number })
          : t('inventory.tab.stocktakes')
      }
      badge={stocktake && <StocktakeBadge status={stocktake.status} />}
      tabs={stocktake && <Tabs options={options} value={tab} onChange={setTab} />}
      footer={
        mayCount && (
          <StocktakeActions
            stocktake={stocktake}
            tab={tab}
            reviewTab={reviewTab}
            onReview={() => setTab(reviewTab)}
          />
        )
      }
    >
      <QueryView quiet query={query}>
        {() => <CountSheet key={tab} stocktake={stocktake} tab={tab} mayCount={mayCount} />}
      </QueryView>
    </Screen>
  );
};

export default StocktakeScreen;
