import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryView, Screen, Text } from '../../../components';
import AddReadingDialog from '../readings/components/AddReadingDialog';
import UrgentBanner from '../readings/components/UrgentBanner';
import { useReadings } from '../readings/useReadings';
import MeasurementDetail from './components/MeasurementDetail';

const MeasurementScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { type } = route.params;
  const { query } = useReadings();
  const [isAdding, setAdding] = useState(false);

  return (
    <Screen
      narrow
      title={t(`health.type.${type}`)}
      action={<Button icon="plus" label={t('health.add')} onPress={() => setAdding(true)} />}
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
