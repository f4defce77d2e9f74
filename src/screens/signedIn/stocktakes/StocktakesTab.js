import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStocktakesInfiniteQuery } from '../../../api/stocktakes';
import { EmptyState, IconTile, ListRow, PagedList } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkspace } from '../../../hooks/useWorkspace';
import StocktakeBadge from './components/StocktakeBadge';

const StocktakesTab = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { branch } = useWorkspace();
  const stocktakes = useStocktakesInfiniteQuery({ branchId: branch.id });

  return (
    <PagedList
      query={stocktakes}
      empty={
        <EmptyState
          icon="format-list-checks"
          title={t('inventory.stocktake.empty')}
          message={t('inventory.stocktake.emptyHint')}
        />
      }
      renderItem={({ id, number, status, openedAt, closedAt, byName }) => (
        <ListRow
          leading={
            <IconTile
              icon="format-list-checks"
              size={44}
              tone={status === 'open' ? 'brand' : 'muted'}
            />
          }
          title={t('inventory.move.stocktake', { number })}
          subtitle={`${format.recent(closedAt ?? openedAt)} · ${byName}`}
          trailing={<StocktakeBadge status={status} />}
          onPress={() => navigation.navigate('Stocktake', { id })}
        />
      )}
    />
  );
};

export default StocktakesTab;
