import { LIMITS } from '@ambervial/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRepricedProductsQuery } from '../../../api/prices';
import { Button, Screen, Tabs } from '../../../components';
import { useOpenRow } from '../../../hooks/useOpenRow';
import { useOptions } from '../../../hooks/useOptions';
import { usePeriod } from '../../../hooks/usePeriod';
import { usePrinter } from '../../../hooks/usePrinter';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { toast } from '../../../utils/toast';
import ChosenProducts from './components/ChosenProducts';
import RepricedProducts from './components/RepricedProducts';

const TABS = ['chosen', 'repriced'];

const ShelfLabelsScreen = ({ route }) => {
  const { t } = useTranslation();
  const branchId = useWorkspace().branch.id;
  const { print } = usePrinter('label');
  const tabs = useOptions('printing.shelf.tab', TABS);
  const [tab, setTab] = useState(route.params?.period ? 'repriced' : 'chosen');
  const [chosen, setChosen] = useState([]);
  const [period, periodFilter] = usePeriod(route.params?.period ?? 'week');
  const [cursors = [], setCursors] = useOpenRow(period);
  const repriced = useRepricedProductsQuery(
    { ...period, branchId, limit: LIMITS.shelfLabels, cursor: cursors.at(-1) },
    { skip: tab !== 'repriced' },
  );
  const products = tab === 'chosen' ? chosen : (repriced.currentData?.items ?? []);

  const printLabels = async () => {
    const params = { branchId, productIds: products.map(({ id }) => id).join() };
    if (await print({ url: '/shelf-labels', params, name: t('printing.shelf.fileName') })) {
      toast(t('printing.sent'));
    }
  };

  return (
    <Screen
      narrow
      title={t('printing.shelf.title')}
      tabs={<Tabs options={tabs} value={tab} onChange={setTab} />}
      footer={
        products.length > 0 && (
          <Button
            icon="printer"
            label={t('printing.shelf.print', { count: products.length })}
            onPress={printLabels}
          />
        )
      }
    >
      {tab === 'chosen' ? (
        <ChosenProducts products={chosen} onChange={setChosen} />
      ) : (
        <RepricedProducts
          query={repriced}
          periodFilter={periodFilter}
          cursors={cursors}
          onTurn={setCursors}
        />
      )}
    </Screen>
  );
};

export default ShelfLabelsScreen;
