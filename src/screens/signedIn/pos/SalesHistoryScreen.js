import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaleQuery, useSalesInfiniteQuery } from '../../../api/sales';
import {
  BranchPicker,
  EmptyState,
  IconButton,
  PagedList,
  QueryView,
  Screen,
  SearchBar,
  SplitView,
} from '../../../components';
import { useSearch } from '../../../hooks/useSearch';
import { useWorkspace } from '../../../hooks/useWorkspace';
import ReceiptActions from './components/ReceiptActions';
import ReceiptView from './components/ReceiptView';
import SaleRow from './components/SaleRow';
import SalesFilters from './components/SalesFilters';

const RECEIPT_NO = /[1-9]\d{0,8}/;

const SalesHistoryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { branch, branches } = useWorkspace();
  const { branchId, allBranches, ...asked } = route.params ?? {};
  const [filters, setFilters] = useState(Object.values(asked).some(Boolean) ? asked : undefined);
  const [receiptNo, search] = useSearch();
  const [chosen, setChosen] = useState();

  const sales = useSalesInfiniteQuery({
    ...filters,
    receiptNo,
    branchId: allBranches ? undefined : (branchId ?? branch.id),
  });
  const receipt = useSaleQuery(chosen?.id, { skip: !chosen });
  const nameOf = id => branches.find(other => other.id === id)?.name;
  const scope = allBranches ? t('common.allBranches') : nameOf(branchId);

  return (
    <Screen
      fixed
      title={t('pos.history.title')}
      subtitle={scope}
      badge={!scope && <BranchPicker />}
    >
      <SplitView
        detailTitle={chosen && t('sales.receipt.title', { receiptNo: chosen.receiptNo })}
        detail={
          chosen && <QueryView query={receipt}>{sale => <ReceiptView sale={sale} />}</QueryView>
        }
        detailFooter={receipt.currentData && <ReceiptActions sale={receipt.currentData} />}
        placeholder={<EmptyState icon="receipt-long" title={t('pos.history.choose')} />}
        onClose={() => setChosen(undefined)}
      >
        <SearchBar
          label={t('pos.history.search')}
          inputMode="numeric"
          value={search.value}
          onChange={typed => search.onChange(typed.match(RECEIPT_NO)?.[0] ?? '')}
        >
          <IconButton
            raised
            icon={filters ? 'filter-list-off' : 'filter-list'}
            label={t(filters ? 'pos.history.clearFilters' : 'pos.history.filter')}
            onPress={() => setFilters(filters ? undefined : {})}
          />
        </SearchBar>
        {filters && <SalesFilters filters={filters} onChange={setFilters} />}
        <PagedList
          query={sales}
          empty={
            <EmptyState
              icon="receipt-long"
              title={t(filters || receiptNo ? 'common.noMatch' : 'pos.history.empty')}
              message={t(
                filters || receiptNo ? 'pos.history.noMatchHint' : 'pos.history.emptyHint',
              )}
            />
          }
          renderItem={sale => (
            <SaleRow
              sale={sale}
              branchName={allBranches && nameOf(sale.branchId)}
              selected={sale.id === chosen?.id}
              onPress={() => setChosen(sale)}
            />
          )}
        />
      </SplitView>
    </Screen>
  );
};

export default SalesHistoryScreen;
