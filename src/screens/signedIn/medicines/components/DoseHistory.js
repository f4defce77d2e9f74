import { dateIn } from '@ambervial/domain/time';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  IconButton,
  Panes,
  QueryView,
  Row,
  Section,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useMonthOfDoses } from '../useMonthOfDoses';
import AdherenceCalendar from './AdherenceCalendar';
import DoseList from './DoseList';

/** A month's calendar and the chosen day's doses, for one medicine or for all. */
const DoseHistory = ({ medicineId, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = dateIn(now, format.timeZone);
  const isOne = Boolean(medicineId);
  // Until the person picks others, these follow the clock: the screen may stay open for weeks.
  const [month = DateTime.fromISO(today, { zone: 'utc' }).startOf('month'), setMonth] = useState();
  const [date = isOne ? undefined : today, setDate] = useState();
  const { days, query } = useMonthOfDoses(month, medicineId, now);
  const chosen = query.currentData && days.find(day => day.date === date);
  const Frame = isOne ? Column : Panes;

  return (
    <Frame>
      <Card padding={isOne ? 0 : 4}>
        <Section
          gap={1}
          title={format.monthTitle(month.toISODate())}
          action={
            <Row gap={0}>
              <IconButton
                repeats
                icon="chevron-left"
                label={t('medicines.history.previous')}
                onPress={() => setMonth(month.minus({ months: 1 }))}
              />
              <IconButton
                repeats
                icon="chevron-right"
                label={t('medicines.history.next')}
                onPress={() => setMonth(month.plus({ months: 1 }))}
              />
            </Row>
          }
        >
          <QueryView quiet query={query}>
            {() => (
              <AdherenceCalendar
                days={days}
                firstWeekday={month.weekday}
                today={today}
                value={date}
                onChange={setDate}
              />
            )}
          </QueryView>
        </Section>
      </Card>
      {chosen ? (
        <Section title={format.dayTitle(date)}>
          {chosen.doses.length > 0 ? (
            <DoseList brief={isOne} readOnly={date > today} doses={chosen.doses} />
          ) : (
            <Text tone="muted">{t('medicines.history.noDoses')}</Text>
          )}
        </Section>
      ) : (
        query.currentData && <Text variant="secondary">{t('medicines.history.chooseDay')}</Text>
      )}
    </Frame>
  );
};

export default DoseHistory;
