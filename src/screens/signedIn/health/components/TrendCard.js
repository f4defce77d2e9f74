import { YEAR_DAYS } from '@ambervial/domain/health/longTrend';
import { unitFor } from '@ambervial/domain/health/measurementTypes';
import { TREND_DAYS, trendOf } from '@ambervial/domain/health/trends';
import { lastDays } from '@ambervial/domain/time';
import { useState } from 'react';
import { useLongTrendQuery } from '../../../../api/health';
import { Card, Chips, Column, QueryView, Row, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import Figure from '../../readings/components/Figure';
import { describeLatest } from '../../readings/describeLatest';
import { useReadings } from '../../readings/useReadings';
import { useReadingWords } from '../../readings/useReadingWords';
import TrendFigures from './TrendFigures';

const TrendCard = ({ type }) => {
  const words = useReadingWords();
  const { t } = words;
  const { byType, today } = useReadings();
  const unit = unitFor(type, useWorkspace().profile);
  const [dayCount, setDayCount] = useState(30);
  const period = dayCount && lastDays(dayCount, today);
  const isOnTablet = TREND_DAYS.includes(dayCount);
  const longTrend = useLongTrendQuery({ type, from: period?.from }, { skip: isOnTablet });
  const latest = describeLatest(byType[type], words);
  const periods = [
    ...TREND_DAYS.map(count => ({ value: count, label: t('health.days', { count }) })),
    { value: YEAR_DAYS, label: t('health.year') },
    { value: null, label: t('health.allTime') },
  ];

  return (
    <Card>
      <Row wrap justify="space-between" align="flex-start">
        <Column gap={0}>
          <Text variant="secondary">
            {t('health.latest', { name: t(`health.type.${type}`), when: latest.when })}
          </Text>
          <Figure value={latest.value} caption={words.unit(type)} />
        </Column>
        <Chips
          label={t('health.period')}
          options={periods}
          value={dayCount}
          onChange={setDayCount}
        />
      </Row>
      {isOnTablet ? (
        <TrendFigures
          {...{ type, period }}
          trend={trendOf(type, byType[type].days, { ...period, unit })}
        />
      ) : (
        <QueryView query={longTrend}>{data => <TrendFigures type={type} {...data} />}</QueryView>
      )}
    </Card>
  );
};

export default TrendCard;
