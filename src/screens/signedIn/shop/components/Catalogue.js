import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Column,
  EmptyState,
  PagedGrid,
  QueryView,
  Scroll,
  SearchBar,
  Section,
  Text,
} from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { useOnline } from '../../../../hooks/useOnline';
import { useSearch } from '../../../../hooks/useSearch';
import { useShelf } from '../useShelf';
import ShelfChips from './ShelfChips';
import ShopTile from './ShopTile';

const PHONE_TILE_WIDTH = 160;
const TILE_WIDTH = 175;

/** A pharmacy's products, under `children`. A search looks through every category, and puts all else away. */
const Catalogue = ({ pharmacy, initialSearch, onOpen, onAdd, children }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { isPhone } = useLayout();
  const [q, search] = useSearch(initialSearch);
  const [category, setCategory] = useState();
  const shelf = useShelf(pharmacy.id, { q, category });
  const hasTiles = (shelf.error ? shelf.currentData : shelf.data)?.pages[0].items.length > 0;

  const renderTile = useCallback(
    product => <ShopTile product={product} pharmacy={pharmacy} onOpen={onOpen} onAdd={onAdd} />,
    [pharmacy, onOpen, onAdd],
  );
  const header = q ? null : (
    <Column gap={4}>
      {children}
      <Section
        title={t('shop.front.browse')}
        action={<Text variant="secondary">{t('shop.front.findRx')}</Text>}
      >
        <ShelfChips branchId={pharmacy.id} value={category} onChange={setCategory} />
      </Section>
    </Column>
  );
  const empty = q
    ? {
        icon: 'magnify-close',
        title: t('common.noMatch'),
        message: t('shop.catalogue.noMatchHint'),
      }
    : {
        icon: 'medication',
        title: t('shop.catalogue.empty'),
        message: t('shop.catalogue.emptyHint'),
      };

  return (
    <>
      <SearchBar label={t('shop.catalogue.search')} {...search} />
      {pharmacy.pricesIncludeTax === false && (
        <Text variant="secondary">{t('pricing.shopNote')}</Text>
      )}
      {!isOnline && shelf.isSuccess && (
        <Banner tone="caution" icon="cloud-off-outline" message={t('shop.catalogue.stale')} />
      )}
      {hasTiles ? (
        <PagedGrid
          query={shelf}
          staleMessage={t('shop.catalogue.stale')}
          minTileWidth={isPhone ? PHONE_TILE_WIDTH : TILE_WIDTH}
          ListHeaderComponent={header}
          renderItem={renderTile}
        />
      ) : (
        <Scroll>
          {/* The grid mounts its own header, so this one waits to see whether there are tiles. */}
          {(shelf.data || shelf.error) && header}
          <QueryView keepPrevious query={shelf}>
            {() => <EmptyState {...empty} />}
          </QueryView>
        </Scroll>
      )}
    </>
  );
};

export default Catalogue;
