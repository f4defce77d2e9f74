import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row, ShareButton } from '../../../../components';
import { useReadings } from '../../readings/useReadings';

const HistoryButtons = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasReadings = Object.values(useReadings().byType).some(({ latest }) => latest);

  return (
    <Row wrap>
      <Button
        kind="secondary"
        icon="file-upload"
        label={t('health.import.title')}
        onPress={() => navigation.navigate('ReadingImport')}
      />
      {hasReadings && (
        <ShareButton format="csv" url="/measurements" fileName={t('health.import.fileName')} />
      )}
    </Row>
  );
};

export default HistoryButtons;
