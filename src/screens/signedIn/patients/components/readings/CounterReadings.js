import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../../api/api';
import { useCounterReadingsInfiniteQuery } from '../../../../../api/sharing';
import { Button, Column, QueryView, Section, ShareButton } from '../../../../../components';
import CounterReadingRow from './CounterReadingRow';

const CounterReadings = ({ patient, type }) => {
  const { t } = useTranslation();
  const readings = useCounterReadingsInfiniteQuery({ patientId: patient.id, type });

  return (
    <QueryView quiet query={readings}>
      {data =>
        itemsOf(data).length > 0 && (
          <Section
            gap={1}
            title={t('sharing.counter.title')}
            action={
              <ShareButton
                format="csv"
                url={`/patients/${patient.id}/counter-readings`}
                fileName={t('sharing.counter.fileName')}
              />
            }
          >
            <Column gap={0}>
              {itemsOf(data).map(reading => (
                <CounterReadingRow key={reading.id} patient={patient} reading={reading} />
              ))}
            </Column>
            {readings.hasNextPage && (
              <Button kind="link" label={t('common.loadMore')} onPress={readings.fetchNextPage} />
            )}
          </Section>
        )
      }
    </QueryView>
  );
};

export default CounterReadings;
