import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../api/api';
import { usePrescriptionsInfiniteQuery } from '../../../api/prescriptions';
import { LoadedScreen } from '../../../components';
import DispenseForm from './components/DispenseForm';

/** Supplies the items on file that `itemIds` name, or without any, a new prescription. */
const DispenseScreen = ({ route }) => {
  const { t } = useTranslation();
  const { patientId, itemIds = [] } = route.params;

  return (
    <LoadedScreen title={t('dispensing.title')} query={usePrescriptionsInfiniteQuery(patientId)}>
      {data => <DispenseForm {...{ patientId, itemIds }} prescriptions={itemsOf(data)} />}
    </LoadedScreen>
  );
};

export default DispenseScreen;
