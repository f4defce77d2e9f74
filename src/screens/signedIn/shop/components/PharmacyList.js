import { useTranslation } from 'react-i18next';
import { usePharmaciesInfiniteQuery } from '../../../../api/pharmacies';
import { EmptyState, PagedList, SearchBar } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useSearch } from '../../../../hooks/useSearch';
import DeliveryBadge from './DeliveryBadge';
import PharmacyRow from './PharmacyRow';

const PharmacyList = ({ currentId, onPick }) => {
  const { t } = useTranslation();
  const [q, search] = useSearch();
  const pharmacies = usePharmaciesInfiniteQuery({ q });
  const [pick] = useAction(onPick);

  return (
    <>
      <SearchBar label={t('shop.pharmacy.search')} {...search} />
      <PagedList
        query={pharmacies}
        empty={
          <EmptyState
            icon="mortar-pestle-plus"
            title={t(q ? 'common.noMatch' : 'shop.pharmacy.none')}
            message={t('shop.pharmacy.noneHint')}
          />
        }
        renderItem={pharmacy => (
          <PharmacyRow
            pharmacy={pharmacy}
            current={pharmacy.id === currentId}
            trailing={<DeliveryBadge pharmacy={pharmacy} />}
            onPress={() => pick(pharmacy)}
          />
        )}
      />
    </>
  );
};

export default PharmacyList;
