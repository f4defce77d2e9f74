import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../api/api';
import { usePatientQuery } from '../../../api/patients';
import { usePrescriptionsInfiniteQuery } from '../../../api/prescriptions';
import { LoadedScreen } from '../../../components';
import CorrectionForm from './components/CorrectionForm';

const CorrectPrescriptionScreen = ({ route }) => {
  const { t } = useTranslation();
  const { patientId, id } = route.params;
  const query = usePrescriptionsInfiniteQuery(patientId);
  const patient = usePatientQuery(patientId).currentData;
  const currentData = itemsOf(query.currentData).find(prescription => prescription.id === id);

  return (
    <LoadedScreen title={t('dispensing.correct.title')} query={{ ...query, currentData }}>
      {prescription => (
        <CorrectionForm prescription={prescription} patientName={patient?.fullName} />
      )}
    </LoadedScreen>
  );
};

export default CorrectPrescriptionScreen;
