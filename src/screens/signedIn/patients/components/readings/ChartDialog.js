import { YEAR_DAYS } from '@ambervial/domain/health/longTrend';
import { COUNTER_TYPES } from '@ambervial/domain/schemas/patientReadings';
import { lastDays } from '@ambervial/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterChartQuery, useSharedReadingsQuery } from '../../../../../api/sharing';
import { Column, Dialog, QueryView, Section, Text } from '../../../../../components';
import { useToday } from '../../../../../hooks/useToday';
import PeriodChips from '../../../readings/components/PeriodChips';
import CounterReadings from './CounterReadings';
import ReadingLine from './ReadingLine';
import SharedContent from './SharedContent';
import SuppliesChart from './SuppliesChart';

const CounterChart = ({ request }) => (
  <QueryView keepPrevious query={useCounterChartQuery(request)}>
    {chart => <SuppliesChart type={request.type} chart={chart} />}
  </QueryView>
);

const SharedChart = ({ request }) => {
  const { t } = useTranslation();

  return (
    <QueryView keepPrevious neverStale query={useSharedReadingsQuery(request)}>
      {chart => (
        <>
          <SuppliesChart type={request.type} chart={chart} />
          {chart.recent.length > 0 && (
            <Section gap={1} title={t('sharing.record.recent')}>
              <Column gap={0}>
                {chart.recent.map((reading, place) => (
                  <ReadingLine key={place} reading={reading} />
                ))}
              </Column>
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
};

const ChartDialog = ({ patient, row: { type, title, sharedAt }, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();
  // Tests and readings at the counter come weeks or months apart.
  const isDaily = sharedAt && !['egfr', 'acr'].includes(type);
  const [dayCount, setDayCount] = useState(isDaily ? 90 : YEAR_DAYS);
  const from = dayCount ? lastDays(dayCount, today).from : undefined;
  const request = { patientId: patient.id, type, from };

  return (
    <Dialog wide title={`${title} · ${patient.fullName}`} onClose={onClose}>
      {sharedAt && <Text variant="secondary">{t('sharing.record.notWatched')}</Text>}
      <PeriodChips value={dayCount} onChange={setDayCount} />
      {sharedAt ? (
        <SharedContent>
          <SharedChart request={request} />
        </SharedContent>
      ) : (
        <CounterChart request={request} />
      )}
      {COUNTER_TYPES.includes(type) && <CounterReadings patient={patient} type={type} />}
    </Dialog>
  );
};

export default ChartDialog;
