import { isService } from '@ambervial/domain/products/kinds';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { EXPIRING_DAYS } from '@ambervial/domain/stock/status';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { findByBarcode } from '../../../api/products';
import { useStockLevelsInfiniteQuery } from '../../../api/stock';
import { EmptyState, IconButton, QueryView, SplitView, Toggle } from '../../../components';
import { useSearch } from '../../../hooks/useSearch';
import { useWorkspace } from '../../../hooks/useWorkspace';
import CategoryChips from '../products/components/CategoryChips';
import ScanSearchBar from '../products/components/ScanSearchBar';
import ExpiredBanner from './components/ExpiredBanner';
import StockActions from './components/StockActions';
import StockDetail from './components/StockDetail';
import StockTable from './components/StockTable';
import { useOpenLevel } from './useOpenLevel';

const StockTab = ({ tab, productId, onOpen }) => {
  const { t } = useTranslation();
  const { branch, can } = useWorkspace();
  const branchId = branch.id;
  const [q, search] = useSearch();
  const [filter, setFilter] = useState();
  const dispatch = useDispatch();
  const levels = useStockLevelsInfiniteQuery({
    branchId,
    show: tab,
    q,
    ...filter,
    withFirst: true,
  });
  const level = useOpenLevel(productId);
  const product = level.currentData;
  const open = useCallback(({ id }) => onOpen({ productId: id }), [onOpen]);

  return (
    <SplitView
      detailTitle={product ? productLabel(product) : t('inventory.product')}
      detail={
        productId && (
          <QueryView quiet query={level}>
            {() => <StockDetail key={productId} product={product} />}
          </QueryView>
        )
      }
      detailFooter={
        product &&
        !isService(product) &&
        can('write', 'inventory') && <StockActions product={product} />
      }
      list={levels}
      onOpen={open}
      onClose={() => open({})}
    >
      <ScanSearchBar
        {...search}
        lookUp={barcode => dispatch(findByBarcode({ barcode, branchId }))}
        onFound={open}
      >
        <IconButton
          raised
          icon={filter ? 'filter-off' : 'tune'}
          label={t(filter ? 'inventory.clearFilter' : 'inventory.filter')}
          onPress={() => setFilter(filter ? undefined : {})}
        />
      </ScanSearchBar>
      {filter && (
        <>
          <CategoryChips
            branchId={branchId}
            value={filter.category}
            onChange={category => setFilter({ ...filter, category })}
          />
          <Toggle
            label={t('inventory.archivedOnly')}
            value={filter.archived}
            onChange={archived => setFilter({ ...filter, archived })}
          />
        </>
      )}
      {tab === 'expiring' && <ExpiredBanner />}
      <StockTable
        query={levels}
        byExpiry={tab === 'expiring'}
        selectedId={productId}
        onPress={open}
        empty={
          q || filter?.category || filter?.archived ? (
            <EmptyState
              icon="magnify-close"
              title={t('common.noMatch')}
              message={t('products.noMatchHint')}
            />
          ) : (
            <EmptyState
              icon={tab === 'all' ? 'archive' : 'check-circle'}
              title={t(`inventory.empty.${tab}`)}
              message={t(`inventory.emptyHint.${tab}`, { days: EXPIRING_DAYS })}
            />
          )
        }
      />
    </SplitView>
  );
};

export default StockTab;
