import { useTranslation } from 'react-i18next';
import { useSuppliersInfiniteQuery } from '../../../../api/suppliers';
import { EmptyState, ListRow, PagedList, SearchBar } from '../../../../components';
import { useSearch } from '../../../../hooks/useSearch';

const SupplierList = ({ selectedId, onPress }) => {
  const { t } = useTranslation();
  const [q, search] = useSearch();

  return (
    <>
      <SearchBar label={t('suppliers.search')} {...search} />
      <PagedList
        query={useSuppliersInfiniteQuery({ q })}
        empty={
          <EmptyState
            icon="storefront"
            title={t(q ? 'common.noMatch' : 'suppliers.empty')}
            message={t('suppliers.emptyHint')}
          />
        }
        renderItem={supplier => (
          <ListRow
            title={supplier.name}
            subtitle={supplier.contact}
            selected={supplier.id === selectedId}
            onPress={() => onPress(supplier)}
          />
        )}
      />
    </>
  );
};

export default SupplierList;
