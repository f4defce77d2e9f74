import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, PagedList, SearchBar } from '../../../../components';

const SupplierList = ({ query, search, selectedId, onPress }) => {
  const { t } = useTranslation();

  return (
    <>
      <SearchBar label={t('suppliers.search')} {...search} />
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="storefront"
            title={t(search.value ? 'common.noMatch' : 'suppliers.empty')}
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
