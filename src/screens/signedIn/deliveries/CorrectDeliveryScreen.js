import { useTranslation } from 'react-i18next';
import { useDeliveryQuery } from '../../../api/deliveries';
import { LoadedScreen } from '../../../components';
import CorrectionForm from './components/CorrectionForm';

const CorrectDeliveryScreen = ({ route }) => {
  const { t } = useTranslation();

  return (
    <LoadedScreen
      title={t('deliveries.correction.title')}
      query={useDeliveryQuery(route.params.id)}
    >
      {delivery => <CorrectionForm delivery={delivery} />}
    </LoadedScreen>
  );
};

export default CorrectDeliveryScreen;
