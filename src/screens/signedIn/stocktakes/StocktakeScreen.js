import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStocktakeQuery } from '../../../api/stocktakes';
import { QueryView, Screen, Tabs } from '../../../components';
import { useOptions } from '../../../hooks/useOptions';
import { useWorkspace } from '../../../hooks/useWorkspace';
import CountSheet from './components/CountSheet';
import StocktakeActions from './components/StocktakeActions';
import StocktakeBadge from './components/StocktakeBadge';

const StocktakeScreen = ({ route }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const query = useStocktakeQuery(route.params.id);
  const [chosenTab, setTab] = useState();
  const stocktake = query.currentData;
  const isOpen = stocktake?.status === 'open';
  const mayCount = isOpen && can('write', 'inventory');
  const tabs = isOpen ? ['uncounted', 'counted', 'differences'] : ['differences', 'counted'];
  const tab = tabs.includes(chosenTab) ? chosenTab : tabs[0];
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
            isReviewing={tab === 'differences'}
            onReview={() => setTab('differences')}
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
