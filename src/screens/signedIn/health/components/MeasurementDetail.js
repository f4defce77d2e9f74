import { outOfRange } from '@ambervial/domain/health/thresholds';
import { isHistory } from '@ambervial/domain/health/urgency';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Column, EmptyState, Section } from '../../../../components';
import ReadingRow from '../../readings/components/ReadingRow';
import { TYPE_ICONS } from '../../readings/typeIcons';
import { useReadings } from '../../readings/useReadings';
import TrendCard from './TrendCard';

const MeasurementDetail = ({ type }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { byType, now } = useReadings();
  const { latest, recent } = byType[type];

  if (recent.length === 0) {
    return (
      <Card grow>
        <EmptyState
          icon={TYPE_ICONS[type]}
          title={t('health.empty')}
          message={t(`health.about.${type}`)}
        />
      </Card>
    );
  }
  const side = latest && !isHistory(latest, now) && outOfRange(latest);

  return (
    <Column>
      {latest && <TrendCard type={type} />}
      {side && (
        <Banner tone="caution" message={t(`health.outOfRange.${side}`, { context: type })} />
      )}
      <Section
        gap={1}
        title={t('health.recent')}
        action={
          <Button
            kind="link"
            label={t('health.history.title')}
            onPress={() => navigation.navigate('ReadingHistory', { type })}
          />
        }
      >
        <Card divided>
          {recent.map(reading => (
            <ReadingRow key={reading.id} reading={reading} />
          ))}
        </Card>
      </Section>
    </Column>
  );
};

export default MeasurementDetail;
