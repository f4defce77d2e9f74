import { useTranslation } from 'react-i18next';
import { usePatientsInfiniteQuery } from '../../../../api/patients';
import { EmptyState, ListRow, PagedList, SearchBar } from '../../../../components';
import { usePatientLine } from '../usePatientLine';

/** A search bar and the patients that it finds. `q` and `search` come from `useSearch`. */
const PatientFinder = ({ q, search, selectedId, currentId, disabledId, autoFocus, onPress }) => {
  const { t } = useTranslation();
  const lineOf = usePatientLine();

  return (
    <>
      <SearchBar label={t('patients.search')} autoFocus={autoFocus} {...search} />
      <PagedList
        query={usePatientsInfiniteQuery({ q })}
        empty={
          <EmptyState
            icon="account-heart"
            title={q ? t('common.noMatch') : t('patients.empty')}
            message={q ? t('patients.noMatchHint') : t('patients.emptyHint')}
          />
        }
        renderItem={patient => (
          <ListRow
            title={patient.fullName}
            subtitle={lineOf(patient)}
            selected={patient.id === selectedId}
            current={patient.id === currentId}
            disabled={patient.id === disabledId}
            onPress={() => onPress(patient)}
          />
        )}
      />
    </>
  );
};

export default PatientFinder;
