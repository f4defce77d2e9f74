import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { findOnSheet, useCountSheetInfiniteQuery } from '../../../../api/stocktakes';
import { Banner, Card, EmptyState, PagedList, Stat, Tiles } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSearch } from '../../../../hooks/useSearch';
import { signed } from '../../../../utils/signed';
import CategoryChips from '../../products/components/CategoryChips';
import ScanSearchBar from '../../products/components/ScanSearchBar';
import { describeTotals } from '../describeTotals';
import CountDialog from './CountDialog';
import QuestionRow from './QuestionRow';
import SheetRow from './SheetRow';

const CountSheet = ({ stocktake, tab, mayCount }) => {
  const { id, branchId } = stocktake;
  const { t } = useTranslation();
  const format = useFormat();
  const { short, over } = describeTotals(stocktake, t);
  const [q, search] = useSearch();
  const [category, setCategory] = useState();
  const [counting, setCounting] = useState();
  const dispatch = useDispatch();
  // A search also finds products that the books have none of.
  const sheet = useCountSheetInfiniteQuery({
    id,
    q,
    category,
    show: q && tab === 'uncounted' ? 'all' : tab,
  });

  return (
    <>
      {tab === 'questions' && <Banner message={t('inventory.stocktake.questionsHint')} />}
      {tab === 'differences' && (
        <Card>
          <Tiles>
            <Stat label={t('inventory.stocktake.short')} value={short} />
            <Stat label={t('inventory.stocktake.over')} value={over} />
            <Stat
              label={t('inventory.stocktake.value')}
              value={signed(stocktake.varianceValue, format.money)}
            />
          </Tiles>
        </Card>
      )}
      {['uncounted', 'counted'].includes(tab) && (
        <>
          <ScanSearchBar
            {...search}
            lookUp={barcode => dispatch(findOnSheet({ id, barcode }))}
            onFound={(product, pack) =>
              mayCount ? setCounting({ product, pack }) : search.onChange(pack.barcode)
            }
          />
          <CategoryChips branchId={branchId} value={category} onChange={setCategory} />
        </>
      )}
      <PagedList
        query={sheet}
        empty={
          <EmptyState
            icon={q ? 'magnify-close' : 'format-list-checks'}
            title={t(q ? 'common.noMatch' : `inventory.stocktake.none.${tab}`)}
          />
        }
        renderItem={product =>
          tab === 'questions' ? (
            <QuestionRow
              stocktakeId={id}
              product={product}
              onRecount={() => setCounting({ product })}
            />
          ) : (
            <SheetRow
              product={product}
              onPress={mayCount ? () => setCounting({ product }) : undefined}
            />
          )
        }
      />
      {counting && (
        <CountDialog stocktakeId={id} {...counting} onClose={() => setCounting(undefined)} />
      )}
    </>
  );
};

export default CountSheet;
