import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadingsInfiniteQuery } from '../../../api/health';
import { Card, DateInput, EmptyState, PagedList, Screen } from '../../../components';
import ReadingRow from '../readings/components/ReadingRow';
import UrgentBanner from '../readings/components/UrgentBanner';
import { TYPE_ICONS } from '../readings/typeIcons';

const ReadingHistoryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { type } = route.params;
  const [to, setTo] = useState(null);
  const readings = useReadingsInfiniteQuery({ type, to });

  return (
    <Screen fixed narrow title={t('health.history.title')} subtitle={t(`health.type.${type}`)}>
      <UrgentBanner type={type} />
      <Card>
        <DateInput clearable label={t('health.history.upTo')} value={to} onChange={setTo} />
      </Card>
      <PagedList
        query={readings}
        empty={
          <EmptyState
            icon={TYPE_ICONS[type]}
            title={t(to ? 'health.history.noneBefore' : 'health.status.no_readings')}
          />
        }
        renderItem={reading => <ReadingRow reading={reading} />}
      />
    </Screen>
  );
};

export default ReadingHistoryScreen;
