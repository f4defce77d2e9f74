import { MEASUREMENTS, unitFor } from '@ambervial/domain/health/measurementTypes';
import { TREND_DAYS, trendOf } from '@ambervial/domain/health/trends';
import { targetLines } from '@ambervial/domain/programs/targetLines';
import { lastDays } from '@ambervial/domain/time';
import { useState } from 'react';
import { Card, Chips, Column, EmptyState, Row, Stat, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { usePrograms } from '../../programs/usePrograms';
import Figure from '../../readings/components/Figure';
import TrendChart from '../../readings/components/TrendChart';
import { describeLatest } from '../../readings/describeLatest';
import { useReadings } from '../../readings/useReadings';
import { useReadingWords } from '../../readings/useReadingWords';

const TrendCard = ({ type }) => {
  const words = useReadingWords();
  const { t } = words;
  const { byType, today } = useReadings();
  const { active } = usePrograms();
  const unit = unitFor(type, useWorkspace().profile);
  const [dayCount, setDayCount] = useState(30);
  const period = lastDays(dayCount, today);
  const trend = trendOf(type, byType[type].days, { ...period, unit });
  const latest = describeLatest(byType[type], words);
  const context = MEASUREMENTS[type].addsUp ? 'day' : type;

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
          options={TREND_DAYS.map(count => ({ value: count, label: t('health.days', { count }) }))}
          value={dayCount}
          onChange={setDayCount}
        />
      </Row>
      {trend ? (
        <>
          <TrendChart
            key={type}
            {...{ type, trend, period }}
            targets={targetLines(type, unit, active)}
          />
          <Row wrap gap={2} align="stretch">
            {['average', 'lowest', 'highest'].map(name => (
              <Stat
                key={name}
                label={t(`health.stat.${name}`, { context })}
                value={words.value(trend[name])}
              />
            ))}
          </Row>
        </>
      ) : (
        <EmptyState
          icon="chart-line-variant"
          tone="muted"
          title={t('health.noneInPeriod')}
          message={t('health.noneInPeriodHint')}
        />
      )}
    </Card>
  );
};

export default TrendCard;
