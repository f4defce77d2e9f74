import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../../components';

/** What can be done when nothing needs attention. */
const CalmActions = ({ onLogReading }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <>
      <Button icon="plus" label={t('today.logReading')} onPress={onLogReading} />
      <Row wrap gap={6} justify="center">
        <Button
          kind="link"
          label={t('today.addMedicine')}
          onPress={() => navigate('MedicineForm')}
        />
        <Button
          kind="link"
          label={t('today.bringReadings')}
          onPress={() => navigate('ReadingImport')}
        />
      </Row>
    </>
  );
};

export default CalmActions;
