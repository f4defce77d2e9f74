import { isService } from '@ambervial/domain/products/kinds';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import useLatestCallback from 'use-latest-callback';
import { EmptyState, PagedGrid, ProductTile, SECOND_TAP_MS } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import CategoryChips from '../../products/components/CategoryChips';
import StockNote from '../../products/components/StockNote';
import { useShelf } from '../useShelf';

/** The branch's top sellers, a category, or what a search finds in all of them. */
const ProductShelf = ({ q: searched, catalogue, onPick }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const branchId = useWorkspace().branch.id;
  const [category, setCategory] = useState();
  // Picking clears the search, but its results stay under the finger until the taps have stopped.
  const [held, hold] = useState();
  const release = useDebouncedCallback(() => hold(undefined), SECOND_TAP_MS);
  const q = searched ?? held;
  const { query, isStale } = useShelf(catalogue, { q, category });
  const pick = useLatestCallback(product => {
    hold(q);
    release();
    onPick(product, { isStale });
  });
  const renderTile = useCallback(
    product => (
      <ProductTile
        repeats
        product={product}
        price={format.money(product.price)}
        status={
          !isService(product) &&
          product.sellable !== undefined && (
            <StockNote units={product.sellable} looseUnits={product.sellableLoose} />
          )
        }
        onPress={() => pick(product)}
      />
    ),
    [format, pick],
  );

  return (
    <>
      {!q && (
        <CategoryChips
          branchId={branchId}
          allLabel={t('pos.topSellers')}
          value={category}
          onChange={setCategory}
        />
      )}
      <PagedGrid
        query={query}
        // More come on request, so that Tab gets past the tiles.
        onEndReached={undefined}
        minTileWidth={isPhone ? 136 : 176}
        empty={
          <EmptyState
            icon="magnify"
            title={t(q ? 'common.noMatch' : 'products.empty')}
            message={t(q ? 'products.noMatchHint' : 'products.emptyHint')}
          />
        }
        renderItem={renderTile}
      />
    </>
  );
};

// Neither a scanner's keystrokes nor a change to the cart redraws the tiles.
export default memo(ProductShelf);
