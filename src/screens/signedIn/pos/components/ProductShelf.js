import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import useLatestCallback from 'use-latest-callback';
import { SECOND_TAP_MS } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import CategoryChips from '../../products/components/CategoryChips';
import { useShelf } from '../useShelf';
import ShelfTiles from './ShelfTiles';

/** The branch's top sellers, a category, or what a search finds in all of them. */
const ProductShelf = ({ q: searched, catalogue, onPick }) => {
  const { t } = useTranslation();
  const branchId = useWorkspace().branch.id;
  const [category, setCategory] = useState();
  // Picking clears the search, but its results stay under the finger until the taps have stopped.
  const [held, hold] = useState();
  const release = useDebouncedCallback(() => hold(undefined), SECOND_TAP_MS);
  // Tiles are slow to draw, and must hold up no key or scan.
  const shelf = useDeferredValue(useShelf(catalogue, { q: searched ?? held, category }));
  const pick = useLatestCallback(product => {
    hold(shelf.q);
    release();
    onPick(product, { isUnchecked: shelf.isStale || product.sellable === undefined });
  });

  return (
    <>
      {!shelf.q && (
        <CategoryChips
          branchId={branchId}
          allLabel={t('pos.topSellers')}
          value={category}
          onChange={setCategory}
        />
      )}
      <ShelfTiles shelf={shelf} onPick={pick} />
    </>
  );
};

// Neither a scanner's keystrokes nor a change to the cart redraws the tiles.
export default memo(ProductShelf);
