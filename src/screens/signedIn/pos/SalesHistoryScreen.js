import { SALE_METHODS } from '@ambervial/domain/money';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaleQuery, useSalesInfiniteQuery } from '../../../api/sales';
import {
  BranchPicker,
  EmptyState,
  FilterBar,
  MenuButton,
  PagedList,
  PeriodFilter,
  QueryView,
  Screen,
  SplitView,
} from '../../../components';
import { useOpenRow } from '../../../hooks/useOpenRow';
import { useOptions } from '../../../hooks/useOptions';
import { usePeriod } from '../../../hooks/usePeriod';
import { useSearch } from '../../../hooks/useSearch';
import { useWorkspace } from '../../../hooks/useWorkspace';
import ReceiptActions from './components/ReceiptActions';
import ReceiptSearch from './components/ReceiptSearch';
import ReceiptView from './components/ReceiptView';
import SaleRow from './components/SaleRow';

/** Finance and Analytics open it on a `period`, and on one `branchId` or `allBranches`, or one `product`. */
const SalesHistoryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { branch, branches } = useWorkspace();
  const { branchId, allBranches, product, period: asked } = route.params ?? {};
  const methods = useOptions('terms.method', SALE_METHODS);
  const [period, periodFilter] = usePeriod(asked);
  const [method, setMethod] = useState();
  const [receiptNo, search] = useSearch();
  const filters = { ...period, method, receiptNo, productId: product?.id };
  const isFiltered = Object.values(filters).some(Boolean);
  const params = { ...filters, branchId: allBranches ? undefined : (branchId ?? branch.id) };

  const sales = useSalesInfiniteQuery({ ...params, withFirst: true });
  const [chosen, setChosen] = useOpenRow(params);
  const receipt = useSaleQuery(chosen?.id, { skip: !chosen });
  const nameOf = id => branches.find(other => other.id === id)?.name;
  const scope = allBranches ? t('common.allBranches') : nameOf(branchId);

  return (
    <Screen
      fixed
      title={t('pos.history.title')}
      subtitle={product ? [productLabel(product), scope].filter(Boolean).join(' · ') : scope}
      badge={!scope && <BranchPicker />}
    >
      <SplitView
        detailWidth={420}
        detailTitle={chosen && t('sales.receipt.title', { receiptNo: chosen.receiptNo })}
        detail={
          chosen && <QueryView query={receipt}>{sale => <ReceiptView sale={sale} />}</QueryView>
        }
        detailFooter={receipt.currentData && <ReceiptActions sale={receipt.currentData} />}
        list={sales}
        onOpen={setChosen}
        onClose={() => setChosen(undefined)}
      >
        <ReceiptSearch {...search} />
        <FilterBar>
          <PeriodFilter optional {...periodFilter} />
          <MenuButton
            icon="cash-multiple"
            title={t('pos.payment.method')}
            options={[{ label: t('pos.history.anyMethod') }, ...methods]}
            value={method}
            onChange={setMethod}
          />
        </FilterBar>
        <PagedList
          query={sales}
          empty={
            <EmptyState
              icon="receipt-text-outline"
              title={t(isFiltered ? 'common.noMatch' : 'pos.history.empty')}
              message={t(isFiltered ? 'pos.history.noMatchHint' : 'pos.history.emptyHint')}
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
