import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Screen } from '../../../components';
import MedicineForm from './components/MedicineForm';
import { useMedicines } from './useMedicines';

const MedicineFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, prefill } = route.params ?? {};
  const { medicines, query } = useMedicines();
  const medicine = medicines.find(candidate => candidate.id === id);

  return id && !medicine ? (
    <Screen title={t('medicines.edit')}>
      <QueryView query={query}>
        {() => <EmptyState icon="medication" title={t('errors.notFound')} />}
      </QueryView>
    </Screen>
  ) : (
    <MedicineForm medicine={medicine} prefill={prefill} />
  );
};

export default MedicineFormScreen;
