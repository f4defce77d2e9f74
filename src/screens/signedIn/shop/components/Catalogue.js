import { describeQuantity, isNothing } from '@ambervial/domain/stock/quantity';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShopProductsInfiniteQuery } from '../../../../api/shop';
import {
  Badge,
  Banner,
  EmptyState,
  PagedGrid,
  ProductTile,
  SearchBar,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useOnline } from '../../../../hooks/useOnline';
import { useSearch } from '../../../../hooks/useSearch';
import CategoryChips from '../../products/components/CategoryChips';
import { useCart } from '../useCart';
import AvailabilityBadge from './AvailabilityBadge';

const PHONE_TILE_WIDTH = 160;

/** A pharmacy's products. A search looks through every category. */
const Catalogue = ({ pharmacy, initialSearch, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const { isPhone } = useLayout();
  const { quantityIn } = useCart(pharmacy);
  const [q, search] = useSearch(initialSearch);
  const [category, setCategory] = useState();
  const products = useShopProductsInfiniteQuery({
    branchId: pharmacy.id,
    ...(q ? { q } : { category }),
  });

  const renderTile = useCallback(
    product => {
      const inCart = quantityIn(product);
      return (
        <ProductTile
          product={product}
          price={format.money(product.price, pharmacy.currency)}
          status={
            !isNothing(inCart) ? (
              <Badge
                tone="highlight"
                label={t('shop.cart.holds', { qty: describeQuantity(inCart, t) })}
              />
            ) : (
              <AvailabilityBadge product={product} />
            )
          }
          onPress={() => onOpen(product)}
        />
      );
    },
    [t, format, pharmacy.currency, quantityIn, onOpen],
  );

  return (
    <>
      <SearchBar label={t('shop.catalogue.search')} {...search} />
      {!q && <CategoryChips branchId={pharmacy.id} value={category} onChange={setCategory} />}
      {pharmacy.pricesIncludeTax === false && (
        <Text variant="secondary">{t('pricing.shopNote')}</Text>
      )}
      {!isOnline && products.isSuccess && (
        <Banner tone="caution" icon="cloud-off-outline" message={t('shop.catalogue.stale')} />
      )}
      <PagedGrid
        query={products}
        staleMessage={t('shop.catalogue.stale')}
        minTileWidth={isPhone ? PHONE_TILE_WIDTH : undefined}
        empty={
          q ? (
            <EmptyState
              icon="magnify-close"
              title={t('common.noMatch')}
              message={t('shop.catalogue.noMatchHint')}
            />
          ) : (
            <EmptyState
              icon="medication"
              title={t('shop.catalogue.empty')}
              message={t('shop.catalogue.emptyHint')}
            />
          )
        }
        renderItem={renderTile}
      />
    </>
  );
};

export default Catalogue;
