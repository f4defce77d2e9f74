import { LIMITS } from '@ambervial/domain/limits';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  EmptyState,
  FilterBar,
  IconButton,
  PeriodFilter,
  QueryView,
  Row,
} from '../../../../components';
import ShelfLabelList from './ShelfLabelList';

/** As many as print in one run. `cursors` are those of the pages that led here. */
const RepricedProducts = ({ query, periodFilter, cursors, onTurn }) => {
  const { t } = useTranslation();
  const nextCursor = query.currentData?.nextCursor;

  return (
    <>
      <FilterBar>
        <PeriodFilter {...periodFilter} />
      </FilterBar>
      {(cursors.length > 0 || Boolean(nextCursor)) && (
        <Banner
          title={t('printing.shelf.run', { number: cursors.length + 1 })}
          message={t('printing.shelf.runHint', { limit: LIMITS.shelfLabels })}
          action={
            <Row gap={2}>
              <IconButton
                raised
                icon="chevron-left"
                label={t('printing.shelf.previousRun')}
                disabled={cursors.length === 0}
                onPress={() => onTurn(cursors.slice(0, -1))}
              />
              <IconButton
                raised
                icon="chevron-right"
                label={t('printing.shelf.nextRun')}
                disabled={!nextCursor}
                onPress={() => onTurn([...cursors, nextCursor])}
              />
            </Row>
          }
        />
      )}
      <QueryView query={query}>
        {({ items }) => (
          <ShelfLabelList
            products={items}
            empty={
              <EmptyState
                icon="tag-multiple"
                title={t('printing.shelf.noneRepriced')}
                message={t('printing.shelf.noneRepricedHint')}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
};

export default RepricedProducts;
