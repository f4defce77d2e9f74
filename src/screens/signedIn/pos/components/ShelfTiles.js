import { isService } from '@ambervial/domain/products/kinds';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedGrid, ProductTile } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import StockNote from '../../products/components/StockNote';

/** The tiles of a `useShelf`. */
const ShelfTiles = ({ shelf: { query, q, awaitsServer }, onPick }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const isSearch = Boolean(q);
  const isBusy = isSearch ? awaitsServer : undefined;
  const renderTile = useCallback(
    product => (
      <ProductTile
        repeats
        aria-busy={isBusy}
        product={product}
        price={format.money(product.price)}
        keepsRoomForStatus={isSearch}
        status={
          !isService(product) &&
          product.sellable !== undefined && (
            <StockNote units={product.sellable} looseUnits={product.sellableLoose} />
          )
        }
        onPress={() => onPick(product)}
      />
    ),
    [format, isSearch, isBusy, onPick],
  );

  return (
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
  );
};

export default memo(ShelfTiles);
