import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryView, Screen, Text } from '../../../components';
import AddReadingDialog from './components/AddReadingDialog';
import MeasurementDetail from './components/MeasurementDetail';
import UrgentBanner from './components/UrgentBanner';
import { useReadings } from './useReadings';

const MeasurementScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { type } = route.params;
  const { query } = useReadings();
  const [isAdding, setAdding] = useState(false);

  return (
    <Screen
      narrow
      title={t(`health.type.${type}`)}
      action={<Button icon="add" label={t('health.add')} onPress={() => setAdding(true)} />}
    >
      <UrgentBanner />
      <QueryView query={query}>{() => <MeasurementDetail type={type} />}</QueryView>
      <Text variant="secondary">{t('common.notMedicalAdvice')}</Text>
      {isAdding && (
        <AddReadingDialog
          type={type}
          onSaved={saved => navigation.setParams({ type: saved })}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
};

export default MeasurementScreen;
